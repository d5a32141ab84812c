import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FlatList, ListRenderItemInfo } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { createItemLayoutGetter } from '@/components/ui/item-layout';
import type { TaskNode } from '@/domain/task-tree';
import { useAppState } from '@/hooks/use-app-store';
import { useTabContentBottomInset } from '@/hooks/use-content-bottom-inset';
import { useProjectPaneWidth } from '@/hooks/use-project-pane-width';
import { useProjectView } from '@/hooks/use-project-view';
import { useTreeStructure } from '@/hooks/use-tree-structure';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { DURATION, SPACING } from '@/theme/metrics';

import { getRowLayout, GROUP_GAP, PARENT_ROW_HEIGHT, SUBTASK_ROW_HEIGHT } from './row-layout';
import { TaskListRow } from './TaskListRow';
import { useRowReordering } from './use-row-reordering';

/** The pan starts just after the row's long press, so that it never competes with scrolling or the back swipe. */
const PAN_DELAY_MS = DURATION.longPress + 20;
/** The list reads a velocity of 0 as upward, so a short distance would scroll up when a drag starts on the top row. */
const AUTOSCROLL_ACTIVATION_DISTANCE = 24;
const MIN_HEADER_HEIGHT = 120;
/** A revealed row is shown this far from the top, where neither the composer nor the keyboard covers it. */
const REVEAL_OFFSET = SUBTASK_ROW_HEIGHT;
/** By default a lifted row is translucent, which mixes its text with the row below. */
const LIFTED_ROW_STYLE = { opacity: 1 };

function isLastInGroup(rows: readonly TaskNode[], index: number): boolean {
  return !rows[index + 1]?.task.parentId;
}

export function TaskList(): ReactElement {
  const { visibleTree, isFiltered, revealRequest } = useProjectView();
  const expandedTaskIds = useAppState((state) => state.settings.expandedTaskIds);
  const { isCompact, isShort, height, rowScale } = useWindowLayout();
  const paddingBottom = useTabContentBottomInset();
  const [paddingLeft, paddingRight] = isCompact ? [SPACING.md, SPACING.md] : [SPACING.xl, SPACING.lg];
  const layout = getRowLayout(useProjectPaneWidth() - paddingLeft - paddingRight, rowScale);
  const [panGesture] = useState(() => Gesture.Pan().activateAfterLongPress(PAN_DELAY_MS));
  const listRef = useRef<FlatList<TaskNode>>(null);

  const structure = useTreeStructure(visibleTree);
  const expandedIds = new Set(expandedTaskIds);
  const { rows, draggedTaskId, getRowKey, handleDragStart, handleDragEnd, handleDrop } = useRowReordering(
    structure,
    (parent) => isFiltered || expandedIds.has(parent.task.id),
  );
  const getItemLayout = createItemLayoutGetter(
    rows.map(
      ({ task }, index) =>
        (task.parentId ? SUBTASK_ROW_HEIGHT : PARENT_ROW_HEIGHT) * rowScale +
        (isLastInGroup(rows, index) ? GROUP_GAP : 0),
    ),
  );

  const scrollToTask = useEffectEvent((taskId: string) => {
    const index = rows.findIndex((node) => node.task.id === taskId);
    if (index >= 0) listRef.current?.scrollToIndex({ index, viewOffset: isShort ? 0 : REVEAL_OFFSET });
  });
  useEffect(() => {
    if (!revealRequest) return;
    // Android runs a scroll command before it mounts the rows of the same commit.
    const frameId = requestAnimationFrame(() => scrollToTask(revealRequest.taskId));
    return () => cancelAnimationFrame(frameId);
  }, [revealRequest]);

  function renderRow({ item: node, index }: ListRenderItemInfo<TaskNode>): ReactElement {
    const isFollowing = draggedTaskId !== null && node.task.parentId === draggedTaskId;
    return (
      <TaskListRow
        taskId={node.task.id}
        layout={layout}
        isLastInGroup={isLastInGroup(rows, index)}
        isFiltered={isFiltered}
        dragRole={node.task.id === draggedTaskId ? 'lifted' : isFollowing ? 'following' : null}
        onDragStart={handleDragStart}
      />
    );
  }

  return (
    <ReorderableList
      ref={listRef}
      testID="task-list"
      data={rows}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      getItemLayout={getItemLayout}
      initialNumToRender={Math.ceil((height - MIN_HEADER_HEIGHT) / PARENT_ROW_HEIGHT)}
      windowSize={3}
      cellAnimations={LIFTED_ROW_STYLE}
      autoscrollActivationDelta={AUTOSCROLL_ACTIVATION_DISTANCE}
      panGesture={panGesture}
      onDragEnd={handleDragEnd}
      onReorder={handleDrop}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingLeft, paddingRight, paddingBottom }}
    />
  );
}
