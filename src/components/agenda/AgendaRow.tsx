import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ProjectAvatar } from '@/components/projects/ProjectAvatar';
import { GroupedRow } from '@/components/tasks/GroupedRow';
import type { RowLayout } from '@/components/tasks/row-layout';
import { StatusBadge } from '@/components/tasks/StatusBadge';
import { formatTaskPath } from '@/components/tasks/task-path';
import { TaskSummary } from '@/components/tasks/TaskSummary';
import { getDayKind } from '@/domain/holidays';
import type { TaskNode } from '@/domain/task-tree';
import { useAppState, useDictionary } from '@/hooks/use-app-store';
import { useIsTaskOpen } from '@/hooks/use-task-detail';
import { SPACING } from '@/theme/metrics';

export const AGENDA_ROW_HEIGHT = 72;

interface AgendaRowProps {
  node: TaskNode;
  layout: RowLayout;
  isFirst: boolean;
  isLast: boolean;
}

export const AgendaRow = memo(function AgendaRow({ node, layout, isFirst, isLast }: AgendaRowProps): ReactElement {
  const strings = useDictionary();
  const { id, projectId, parentId } = node.task;
  const projectName = useAppState((state) => state.records.projects.get(projectId)?.name ?? '');
  const parentTitle = useAppState((state) => parentId && state.records.tasks.get(parentId)?.title);
  const isOpen = useIsTaskOpen(id);
  const showJapaneseHolidays = useAppState((state) => state.settings.showJapaneseHolidays);
  const endsOnHoliday = node.range !== null && getDayKind(node.range.endDay, showJapaneseHolidays) === 'holiday';
  return (
    <GroupedRow
      testID={`task-row-${id}`}
      isFirst={isFirst}
      isLast={isLast}
      isSelected={isOpen}
      style={[styles.row, { height: AGENDA_ROW_HEIGHT * layout.scale }]}
    >
      <ProjectAvatar projectId={projectId} name={projectName} size="small" />
      <TaskSummary
        node={node}
        layout={layout}
        path={formatTaskPath(projectName, parentTitle)}
        dateNote={endsOnHoliday ? strings.agenda.endsOnHoliday : undefined}
        style={styles.summary}
      />
      <StatusBadge node={node} layout={layout} />
    </GroupedRow>
  );
});

const styles = StyleSheet.create({
  row: { paddingLeft: SPACING.md, paddingRight: SPACING.sm },
  summary: { paddingLeft: SPACING.md },
});
