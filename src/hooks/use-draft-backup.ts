import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { storeDraft, takeStoredDraft } from '@/storage/draft';
import type { TaskEditor } from '@/store/task-editor-store';

import { useAppStore, useServices } from './use-app-store';

/** Stores the editor's unsaved edits while the app is in the background, where the system can end it without notice. */
export function useDraftBackup(editor: TaskEditor): void {
  const { draftStore } = useServices();

  useEffect(() => {
    function storeUnsavedEdits(): void {
      const { openTaskId: taskId, edits } = editor.store.getState();
      if (taskId !== null && editor.hasUnsavedEdits()) void storeDraft(draftStore, { taskId, edits });
    }

    // The user can leave during the launch that restores a draft.
    if (AppState.currentState === 'background') storeUnsavedEdits();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void storeDraft(draftStore, null);
      else storeUnsavedEdits();
    });
    return () => subscription.remove();
  }, [draftStore, editor]);
}

/** Reopens the task that had unsaved edits when the app was ended. */
export function useDraftRestoration(): void {
  const { store, actions, services } = useAppStore();
  const navigation = useNavigation();

  useEffect(() => {
    void takeStoredDraft(services.draftStore).then((draft) => {
      const task = draft && store.getState().records.tasks.get(draft.taskId);
      if (!task) return;
      navigation.navigate('Project', { projectId: task.projectId, draft });
      actions.showToast({ message: ({ tasks }) => tasks.draftRestored });
    });
  }, [store, actions, services, navigation]);
}
