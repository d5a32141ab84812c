import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { Attachment } from '@/domain/schemas';
import { useAppState, useAppStore } from '@/hooks/use-app-store';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { useSingleFlight } from '@/hooks/use-single-flight';
import type { ImportProgress } from '@/store/state';

import { PhotoAccessDialog } from './PhotoAccessDialog';
import { RefusalDialog } from './RefusalDialog';

interface AttachmentImport {
  /** Null if no import is running for the task. */
  progress: ImportProgress | null;
  isAccessLimited: boolean;
  startImport: (kind: Attachment['kind']) => Promise<void>;
}

/** Refusals are dialogs, so the user sees them even after closing the task while its import was running. */
export function useAttachmentImport(taskId: string): AttachmentImport {
  const { actions, services } = useAppStore();
  const openOverlay = useOpenOverlay();
  const progress = useAppState(({ activeImport }) => (activeImport?.taskId === taskId ? activeImport.progress : null));
  const [isAccessLimited, setIsAccessLimited] = useState(false);

  const startImport = useSingleFlight(async (kind: Attachment['kind']) => {
    Keyboard.dismiss();
    if (kind === 'image') {
      const access = await services.imagePicker.requestAccess();
      setIsAccessLimited(access === 'limited');
      if (access === 'denied') return openOverlay(PhotoAccessDialog, {});
    }

    const refusal = await actions.importAttachments({ taskId, kind });
    if (!refusal) return;
    services.haptics.play('error');
    openOverlay(RefusalDialog, { refusal });
  });

  return { progress, isAccessLimited, startImport };
}
