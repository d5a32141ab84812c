import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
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
  const [confirmedAction, setConfirmedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(draft.hasUnsavedChanges, ({ data: { action } }) =>
    confirmLeave(draft, () => {
      resetDraft();
      // The original action would skip every guard on the screen. With a new one, a second unsaved draft is asked about too.
      setConfirmedAction({ type: action.type, payload: action.payload });
    }),
  );

  // In an effect, because this guard is cleared only by the render that follows `resetDraft`.
  useEffect(() => {
    if (confirmedAction) navigation.dispatch(confirmedAction);
  }, [confirmedAction, navigation]);
}
