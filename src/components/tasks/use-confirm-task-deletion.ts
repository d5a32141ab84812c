import { ConfirmDeleteDialog } from '@/components/ui/ConfirmDeleteDialog';
import type { TaskNode } from '@/domain/task-tree';
import { useActions, useDictionary } from '@/hooks/use-app-store';
import { useOpenOverlay } from '@/hooks/use-overlay';

export function useConfirmTaskDeletion(): (node: TaskNode) => void {
  const strings = useDictionary();
  const openOverlay = useOpenOverlay();
  const { deleteTask } = useActions();
  return ({ task, subtaskProgress }) =>
    openOverlay(ConfirmDeleteDialog, {
      title: strings.tasks.deleteTitle(task.title),
      message: subtaskProgress
        ? strings.tasks.deleteParentMessage(subtaskProgress.leafCount)
        : strings.tasks.deleteMessage,
      onConfirm: () => deleteTask(task.id),
    });
}
