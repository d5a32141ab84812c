import { memo, type ReactElement } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { findTaskNode } from '@/domain/records';
import { useActions, useAppState, useDictionary } from '@/hooks/use-app-store';
import { useIsTaskOpen, useTaskEditor } from '@/hooks/use-task-detail';
import { createThemedStyles } from '@/hooks/use-theme';
import { OPACITY, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/theme/metrics';

import { GroupedRow } from './GroupedRow';
import { GROUP_GAP, PARENT_ROW_HEIGHT, type RowLayout, SUBTASK_ROW_HEIGHT } from './row-layout';
import { StatusBadge } from './StatusBadge';
import { TaskSummary } from './TaskSummary';
import { WideRowControls } from './WideRowControls';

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

  const { subtasks } = node;
  const { projectId, parentId, title } = node.task;
  const isParent = parentId === null;
  const isExpanded = isParent && !isLastInGroup;
  const hasChevron = subtasks.length > 0 && !isFiltered;
  const isLifted = dragRole === 'lifted';

  function startDrag(): void {
    onDragStart(taskId);
    beginDrag();
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    void actions.reorderTaskBy(taskId, nativeEvent.actionName === 'moveUp' ? -1 : 1);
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
      testID={`task-row-${taskId}`}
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
          label={isExpanded ? strings.tasks.collapse(title) : strings.tasks.expand(title)}
          aria-expanded={isExpanded}
          onPress={() => actions.toggleTaskExpanded(taskId)}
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
          label={strings.tasks.addSubtaskTo(title)}
          onPress={() => showComposer({ projectId, parentId: taskId })}
        />
      )}
      <StatusBadge node={node} layout={layout} />
      {layout.isWide && (
        <WideRowControls taskId={taskId} title={title} onDragStart={isFiltered ? undefined : startDrag} />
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
}));
