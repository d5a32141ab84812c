import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Dialog } from '@/components/ui/Dialog';
import { FooterButtons } from '@/components/ui/FooterButtons';
import { useDictionary, useServices } from '@/hooks/use-app-store';
import type { OverlayProps } from '@/hooks/use-overlay';

export function PhotoAccessDialog({ onClose }: OverlayProps): ReactElement {
  const strings = useDictionary();
  const { openSystemSettings } = useServices();

  function openSettings(): void {
    onClose();
    void openSystemSettings();
  }

  return (
    <Dialog
      title={strings.attachments.accessDeniedTitle}
      presentation="centered"
      onDismiss={onClose}
      footer={
        <FooterButtons
          secondary={{ label: strings.common.cancel, onPress: onClose }}
          primary={{ label: strings.attachments.openSettings, onPress: openSettings }}
        />
      }
    >
      <AppText color="secondaryText">{strings.attachments.accessDeniedMessage}</AppText>
    </Dialog>
  );
}
