import type { ReactElement } from 'react';

import { useDictionary } from '@/hooks/use-app-store';
import type { OverlayProps } from '@/hooks/use-overlay';
import { useSingleFlight } from '@/hooks/use-single-flight';

import { AppText } from './AppText';
import { Dialog } from './Dialog';
import { FooterButtons } from './FooterButtons';

interface ConfirmDeleteDialogProps extends OverlayProps {
  title: string;
  message: string;
  confirmLabel?: string;
  onConfirm: () => Promise<unknown>;
}

export function ConfirmDeleteDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmDeleteDialogProps): ReactElement {
  const strings = useDictionary();
  const confirm = useSingleFlight(() => onConfirm().then(onClose));
  return (
    <Dialog
      title={title}
      presentation="centered"
      onDismiss={onClose}
      footer={
        <FooterButtons
          secondary={{ label: strings.common.cancel, onPress: onClose }}
          primary={{
            label: confirmLabel ?? strings.common.delete,
            icon: 'delete-outline',
            variant: 'destructive',
            onPress: confirm,
          }}
        />
      }
    >
      <AppText color="secondaryText">{message}</AppText>
    </Dialog>
  );
}
