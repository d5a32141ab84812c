import type { MenuItem } from '@/components/ui/MenuRow';
import { listParentCandidates } from '@/domain/move-task';
import { findTaskNode } from '@/domain/records';
import { useAppStore } from '@/hooks/use-app-store';
import { useOpenOverlay } from '@/hooks/use-overlay';

import { ParentPickerDialog } from './ParentPickerDialog';
import { ShiftDialog } from './ShiftDialog';

/** Returns a function that lists the commands that apply to a task. Every row calls this hook, so it never subscribes. */
export function useTaskMenuItems(): (taskId: string) => MenuItem[] {
  const { store, actions } = useAppStore();
  const openOverlay = useOpenOverlay();

  return (taskId) => {
    const { records, dictionary: strings } = store.getState();
    const node = findTaskNode(records, taskId);
    if (!node) return [];
    const { projectId, parentId } = node.task;
    const items: MenuItem[] = [];

    if (node.range !== null) {
      items.push({
        label: strings.shift.title,
        icon: 'update',
        onPress: () => openOverlay(ShiftDialog, { projectId, taskId }),
      });
    }
    if (listParentCandidates(records, node).length > 0) {
      items.push({
        label: parentId === null ? strings.structure.makeSubtask : strings.structure.moveToParent,
        icon: parentId === null ? 'format-indent-increase' : 'subdirectory-arrow-right',
        onPress: () => openOverlay(ParentPickerDialog, { node }),
      });
    }
    if (parentId !== null) {
      items.push({
        label: strings.structure.makeParent,
        icon: 'format-indent-decrease',
        onPress: () => actions.makeParentTask(taskId),
      });
    }
    items.push({
      label: strings.structure.duplicateTask,
      icon: 'content-copy',
      onPress: () => actions.duplicateTask(taskId),
    });
    return items;
  };
}
