import { ConfirmDeleteDialog } from '@/components/ui/ConfirmDeleteDialog';
import { getTaskNode } from '@/domain/records';
import { useAppStore, useDictionary } from '@/hooks/use-app-store';
import { useOpenOverlay } from '@/hooks/use-overlay';

export function useConfirmTaskDeletion(): (taskId: string) => void {
  const strings = useDictionary();
  const openOverlay = useOpenOverlay();
  const { store, actions } = useAppStore();
  return (taskId) => {
    const { task, subtaskProgress } = getTaskNode(store.getState().records, taskId);
    openOverlay(ConfirmDeleteDialog, {
      title: strings.tasks.deleteTitle(task.title),
      message: subtaskProgress
        ? strings.tasks.deleteParentMessage(subtaskProgress.leafCount)
        : strings.tasks.deleteMessage,
      onConfirm: () => actions.deleteTask(taskId),
    });
  };
}
