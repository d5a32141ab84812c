import { useState } from 'react';
import type { ReorderableListReorderEvent } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import { applyChanges } from '@/domain/change-set';
import { getTaskTree } from '@/domain/records';
import { getDropSiblingIndex, reorderTask } from '@/domain/task-order';
import type { TaskNode, TaskTree } from '@/domain/task-tree';
import { useAppStore } from '@/hooks/use-app-store';

interface RowReordering {
  draggedTaskId: string | null;
  /** The dropped order, from the drop until its write ends. */
  pendingTree: TaskTree | null;
  /** The list resets a row's position only when it renders again, which a drop that changes no order must also cause. */
  dropCount: number;
  handleDragStart: (taskId: string) => void;
  /** A worklet. */
  handleDragEnd: () => void;
  handleDrop: (rows: readonly TaskNode[], event: ReorderableListReorderEvent) => Promise<void>;
}

/** The list resets its rows' positions on a drop, so the new order is shown at once and reverts if the write fails. */
export function useRowReordering(): RowReordering {
  const { store, actions, services } = useAppStore();
  const [draggedTaskId, setDraggedTaskId] = useState<string | null>(null);
  const [pendingTree, setPendingTree] = useState<TaskTree | null>(null);
  const [dropCount, setDropCount] = useState(0);

  function handleDragStart(taskId: string): void {
    services.haptics.play('selection');
    setDraggedTaskId(taskId);
  }

  function handleDragEnd(): void {
    'worklet';
    scheduleOnRN(setDraggedTaskId, null);
  }

  async function handleDrop(rows: readonly TaskNode[], { from, to }: ReorderableListReorderEvent): Promise<void> {
    const task = rows[from]?.task;
    if (!task) return;
    const { records } = store.getState();
    const siblingIndex = getDropSiblingIndex(rows, from, to);
    setPendingTree(getTaskTree(applyChanges(records, reorderTask(records, task.id, siblingIndex)), task.projectId));
    setDropCount((count) => count + 1);
    services.haptics.play('light');
    await actions.reorderTask(task.id, siblingIndex);
    setPendingTree(null);
  }

  return { draggedTaskId, pendingTree, dropCount, handleDragStart, handleDragEnd, handleDrop };
}
