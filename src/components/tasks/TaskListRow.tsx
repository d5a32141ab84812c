import { memo, type ReactElement } from 'react';
import { type AccessibilityActionEvent, Pressable, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { findTaskNode } from '@/domain/records';
import { useActions, useAppState, useDictionary } from '@/hooks/use-app-store';
import { useIsTaskOpen, useTaskEditor } from '@/hooks/use-task-detail';
import { createThemedStyles } from '@/hooks/use-theme';
import { DURATION, OPACITY, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/theme/metrics';

import { GroupedRow } from './GroupedRow';
import { GROUP_GAP, PARENT_ROW_HEIGHT, type RowLayout, SUBTASK_ROW_HEIGHT } from './row-layout';
import { StatusBadge } from './StatusBadge';
import { TaskMenuButton } from './TaskMenuButton';
import { TaskSummary } from './TaskSummary';

interface TaskListRowProps {
  taskId: string;
  layout: RowLayout;
  isLastInGroup: boolean;
  /** Under a filter the list shows every match, so rows can be neither collapsed nor reordered. */
  isFiltered: boolean;
  /** `following` marks the subtasks of a lifted parent, which move with it on the drop. */
  dragRole: 'lifted' | 'following' | null;
  onDragStart: (taskId: string) => void;
}

export const TaskListRow = memo(function TaskListRow({
  taskId,
  layout,
  isLastInGroup,
  isFiltered,
  dragRole,
  onDragStart,
}: TaskListRowProps): ReactElement | null {
  const strings = useDictionary();
  const styles = useStyles();
  const actions = useActions();
  const { showComposer } = useTaskEditor();
  const beginDrag = useReorderableDrag();
  const node = useAppState((state) => findTaskNode(state.records, taskId));
  const isOpen = useIsTaskOpen(taskId);
  if (!node) return null;

  const { task, subtasks } = node;
  const isParent = task.parentId === null;
  const isExpanded = isParent && !isLastInGroup;
  const hasChevron = subtasks.length > 0 && !isFiltered;
  const isLifted = dragRole === 'lifted';

  function startDrag(): void {
    onDragStart(task.id);
    beginDrag();
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    void actions.reorderTaskBy(task.id, nativeEvent.actionName === 'moveUp' ? -1 : 1);
  }

  const reorderProps = !isFiltered && {
    onLongPress: startDrag,
    accessibilityActions: [
      { name: 'moveUp', label: strings.tasks.moveUp },
      { name: 'moveDown', label: strings.tasks.moveDown },
    ],
    onAccessibilityAction: handleAccessibilityAction,
  };

  return (
    <GroupedRow
      testID={`task-row-${task.id}`}
      isFirst={isParent || isLifted}
      isLast={isLastInGroup || isLifted}
      isSelected={isOpen}
      style={[
        styles.row,
        { height: (isParent ? PARENT_ROW_HEIGHT : SUBTASK_ROW_HEIGHT) * layout.scale },
        isLastInGroup && styles.lastRow,
        dragRole && styles[dragRole],
      ]}
    >
      {hasChevron && (
        <IconButton
          icon={isExpanded ? 'expand-more' : 'chevron-right'}
          label={isExpanded ? strings.tasks.collapse(task.title) : strings.tasks.expand(task.title)}
          aria-expanded={isExpanded}
          onPress={() => actions.toggleTaskExpanded(task.id)}
        />
      )}
      <TaskSummary
        node={node}
        layout={layout}
        isBold={isParent}
        style={!hasChevron && (isParent ? styles.indent : styles.subtaskIndent)}
        {...reorderProps}
      />
      {isLifted && subtasks.length > 0 && (
        <View style={styles.subtaskCount}>
          <AppText variant="strongCaption" color="onAccent" isScaleLimited>
            {strings.tasks.subtaskCount(subtasks.length)}
          </AppText>
        </View>
      )}
      {isParent && !isLifted && (
        <IconButton
          icon="playlist-add"
          color="accent"
          label={strings.tasks.addSubtaskTo(task.title)}
          onPress={() => showComposer({ projectId: task.projectId, parentId: task.id })}
        />
      )}
      <StatusBadge node={node} layout={layout} />
      {layout.isWide && <TaskMenuButton node={node} label={strings.common.menuFor(task.title)} />}
      {layout.isWide && !isFiltered && (
        // Screen readers reorder through the row's actions instead.
        <Pressable
          aria-hidden
          tabIndex={-1}
          onLongPress={startDrag}
          delayLongPress={DURATION.longPress}
          style={({ pressed }) => [styles.handle, pressed && styles.pressedHandle]}
        >
          <Icon name="drag-indicator" />
        </Pressable>
      )}
    </GroupedRow>
  );
});

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  row: { paddingRight: SPACING.xs },
  lastRow: { marginBottom: GROUP_GAP },
  lifted: { backgroundColor: colors.elevated, boxShadow: shadows.popover },
  following: { opacity: OPACITY.disabled },
  indent: { paddingLeft: TOUCH_TARGET_SIZE },
  subtaskIndent: { paddingLeft: TOUCH_TARGET_SIZE + SPACING.md },
  subtaskCount: {
    marginHorizontal: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
  handle: {
    width: TOUCH_TARGET_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -SPACING.xs,
  },
  pressedHandle: { opacity: OPACITY.pressed },
}));
