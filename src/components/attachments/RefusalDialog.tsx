import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useDictionary } from '@/hooks/use-app-store';
import type { OverlayProps } from '@/hooks/use-overlay';
import type { ImportRefusal } from '@/store/import-refusal';

export function RefusalDialog({ refusal, onClose }: OverlayProps & { refusal: ImportRefusal }): ReactElement {
  const strings = useDictionary().attachments;
  const message = strings.refusalMessages[refusal.reason](refusal.fileName);
  useAnnouncement(message);
  return (
    <Dialog
      title={strings.refusalTitles[refusal.reason]}
      presentation="centered"
      onDismiss={onClose}
      footer={<Button label={strings.acknowledge} variant="primary" onPress={onClose} />}
    >
      <Notice isWarning message={message} />
      <AppText color="secondaryText">{strings.nothingAdded}</AppText>
    </Dialog>
  );
}
