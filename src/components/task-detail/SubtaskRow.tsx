import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { type RowLayout, SUBTASK_ROW_HEIGHT } from '@/components/tasks/row-layout';
import { StatusBadge } from '@/components/tasks/StatusBadge';
import { TaskSummary } from '@/components/tasks/TaskSummary';
import type { TaskNode } from '@/domain/task-tree';
import { createThemedStyles } from '@/hooks/use-theme';
import { BORDER_WIDTH } from '@/theme/metrics';

export const SubtaskRow = memo(function SubtaskRow({
  node,
  layout,
}: {
  node: TaskNode;
  layout: RowLayout;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, { height: SUBTASK_ROW_HEIGHT * layout.scale }]}>
      <TaskSummary node={node} layout={layout} />
      <StatusBadge node={node} layout={layout} />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', borderTopWidth: BORDER_WIDTH.thin, borderColor: colors.divider },
}));
