import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { Attachment } from '@/domain/schemas';
import { useAppStore } from '@/hooks/use-app-store';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { useSingleFlight } from '@/hooks/use-single-flight';
import type { ImportProgress } from '@/store/import-selection';

import { PhotoAccessDialog } from './PhotoAccessDialog';
import { RefusalDialog } from './RefusalDialog';

interface AttachmentImport {
  /** `picking` also covers the time in which the picker copies the selection. Null if no import is running. */
  progress: ImportProgress | 'picking' | null;
  isAccessLimited: boolean;
  startImport: (kind: Attachment['kind']) => Promise<void>;
}

/** Refusals are dialogs, so the user sees them even after closing the task while its import was running. */
export function useAttachmentImport(taskId: string): AttachmentImport {
  const { actions, services } = useAppStore();
  const openOverlay = useOpenOverlay();
  const [progress, setProgress] = useState<AttachmentImport['progress']>(null);
  const [isAccessLimited, setIsAccessLimited] = useState(false);

  const startImport = useSingleFlight(async (kind: Attachment['kind']) => {
    Keyboard.dismiss();
    if (kind === 'image') {
      const access = await services.imagePicker.requestAccess();
      setIsAccessLimited(access === 'limited');
      if (access === 'denied') return openOverlay(PhotoAccessDialog, {});
    }

    setProgress('picking');
    const refusal = await actions.importAttachments({ taskId, kind, onProgress: setProgress });
    setProgress(null);
    if (!refusal) return;
    services.haptics.play('error');
    openOverlay(RefusalDialog, { refusal });
  });

  return { progress, isAccessLimited, startImport };
}
