import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { UnsavedChangesDialog } from '@/components/ui/UnsavedChangesDialog';

import { useOpenOverlay } from './use-overlay';

interface Draft {
  hasUnsavedChanges: boolean;
  /** Resolves with whether the draft was saved. */
  save: () => Promise<boolean>;
}

/** Returns a function that calls `leave` once the draft is saved or the user discards it. */
export function useConfirmLeave(): (draft: Draft, leave: () => void) => void {
  const openOverlay = useOpenOverlay();
  return ({ hasUnsavedChanges, save }, leave) => {
    if (!hasUnsavedChanges) return leave();
    openOverlay(UnsavedChangesDialog, {
      onSave: async () => {
        if (await save()) leave();
      },
      onDiscard: leave,
    });
  };
}

/** Asks about the draft before the screen is removed. `resetDraft` must make `hasUnsavedChanges` false. */
export function useScreenRemovalGuard(draft: Draft, resetDraft: () => void): void {
  const navigation = useNavigation();
  const confirmLeave = useConfirmLeave();
  const [confirmationCount, setConfirmationCount] = useState(0);

  usePreventRemove(draft.hasUnsavedChanges, () =>
    confirmLeave(draft, () => {
      resetDraft();
      setConfirmationCount((count) => count + 1);
    }),
  );

  // A new back action, sent after this guard is cleared, lets another guard on the screen ask as well.
  useEffect(() => {
    if (confirmationCount > 0) navigation.goBack();
  }, [confirmationCount, navigation]);
}
