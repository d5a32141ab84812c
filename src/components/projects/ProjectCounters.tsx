import type { ReactElement } from 'react';

import { Counter, CounterRow } from '@/components/ui/Counter';
import { countOverdueTasks } from '@/domain/agenda';
import { summarizeProject } from '@/domain/project-summary';
import { getTaskTree } from '@/domain/records';
import { getProgressPercent } from '@/domain/status';
import { useAppState, useDictionary } from '@/hooks/use-app-store';
import { formatNumber } from '@/i18n/numbers';

export function ProjectCounters({ projectId }: { projectId: string }): ReactElement {
  const strings = useDictionary();
  const tree = useAppState((state) => getTaskTree(state.records, projectId));
  const today = useAppState((state) => state.today);
  const summary = summarizeProject(tree);
  const overdueCount = countOverdueTasks(tree, today);
  return (
    <CounterRow>
      <Counter value={`${getProgressPercent(summary)}%`} label={strings.projects.progressCount(summary)} />
      <Counter value={formatNumber(summary.inProgressCount)} label={strings.statuses.inProgress} />
      <Counter value={formatNumber(overdueCount)} label={strings.common.overdue} isAlert={overdueCount > 0} />
    </CounterRow>
  );
}
