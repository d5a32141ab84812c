import { useRef, useState } from 'react';
import type { ReorderableListReorderEvent } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import { applyChanges } from '@/domain/change-set';
import { getTaskTree } from '@/domain/records';
import type { Task } from '@/domain/schemas';
import { findCrossParentDrop, type CrossParentDrop, getDropSiblingIndex, reorderTask } from '@/domain/task-order';
import { flattenTree, type TaskNode, type TaskTree } from '@/domain/task-tree';
import { useAppStore } from '@/hooks/use-app-store';

/** Well after the list's 200 ms drop animation. */
const DROP_TIMEOUT_MS = 600;

interface RowReordering {
  /** From a drop until its write ends, in the dropped order. */
  rows: TaskNode[];
  draggedTaskId: string | null;
  /** Changes with each drop, because only a remount resets a row's position, also when the drop changes no order. */
  getRowKey: (node: TaskNode) => string;
  handleDragStart: (taskId: string) => void;
  /** A worklet. */
  handleDragEnd: (event: ReorderableListReorderEvent) => void;
  handleDrop: (event: ReorderableListReorderEvent) => Promise<void>;
}

export function useRowReordering(tree: TaskTree, isExpanded: (parent: TaskNode) => boolean): RowReordering {
  const { store, actions, services } = useAppStore();
  const [draggedTaskId, setDraggedTaskId] = useState<string | null>(null);
  const [pendingTree, setPendingTree] = useState<TaskTree | null>(null);
  const [dropCount, setDropCount] = useState(0);
  const dropTimeoutId = useRef<ReturnType<typeof setTimeout>>(undefined);
  const rows = flattenTree(pendingTree ?? tree, isExpanded);

  function handleDragStart(taskId: string): void {
    services.haptics.play('selection');
    setDraggedTaskId(taskId);
  }

  function offerMove(task: Task, { parent, index }: CrossParentDrop): void {
    actions.showToast({
      message: ({ tasks }) => tasks.moveOffer(parent.title),
      actions: [
        { label: ({ tasks }) => tasks.acceptMove, run: () => actions.moveTaskToParent(task.id, parent.id, index) },
      ],
    });
  }

  async function handleDrop({ from, to }: ReorderableListReorderEvent): Promise<void> {
    clearTimeout(dropTimeoutId.current);
    const task = rows[from]?.task;
    if (!task) return;
    const { records } = store.getState();
    const siblingIndex = getDropSiblingIndex(rows, from, to);
    const changes = reorderTask(records, task.id, siblingIndex);
    setPendingTree(getTaskTree(applyChanges(records, changes), task.projectId));
    setDropCount((count) => count + 1);
    services.haptics.play('light');
    await actions.reorderTask(task.id, siblingIndex);
    setPendingTree(null);
    if (changes.tasks) return;
    // A drag only reorders siblings, so a drop under another parent needs the user's confirmation.
    const crossParentDrop = findCrossParentDrop(rows, from, to);
    if (crossParentDrop) offerMove(task, crossParentDrop);
  }

  const endDrag = (event: ReorderableListReorderEvent): void => {
    setDraggedTaskId(null);
    // The list omits onReorder if the row is released exactly at its new position.
    if (event.from !== event.to) dropTimeoutId.current = setTimeout(() => handleDrop(event), DROP_TIMEOUT_MS);
  };

  const handleDragEnd = (event: ReorderableListReorderEvent): void => {
    'worklet';
    scheduleOnRN(endDrag, event);
  };

  const getRowKey = (node: TaskNode): string => `${node.task.id}:${dropCount}`;
  return { rows, draggedTaskId, getRowKey, handleDragStart, handleDragEnd, handleDrop };
}
