import type { ReactElement } from 'react';

import { Counter, CounterRow } from '@/components/ui/Counter';
import { countAgendaTasks } from '@/domain/agenda';
import { useAppState, useDictionary } from '@/hooks/use-app-store';
import { useFocusedAppState } from '@/hooks/use-focused-app-state';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { formatNumber } from '@/i18n/numbers';

export function HomeCounters({ onOpenAgenda }: { onOpenAgenda: () => void }): ReactElement {
  const strings = useDictionary();
  const isLarge = !useWindowLayout().isCompact;
  const projectCount = useAppState((state) => state.records.projects.size);
  const trees = useFocusedAppState((state) => state.records.treesByProjectId);
  const today = useAppState((state) => state.today);
  const counts = countAgendaTasks(trees.values(), today);
  return (
    <CounterRow>
      <Counter
        value={formatNumber(projectCount)}
        label={strings.projects.counterLabel(projectCount)}
        isLarge={isLarge}
      />
      <Counter
        value={formatNumber(counts.today)}
        label={strings.common.today}
        isLarge={isLarge}
        onPress={onOpenAgenda}
      />
      <Counter
        value={formatNumber(counts.overdue)}
        label={strings.common.overdue}
        isLarge={isLarge}
        isAlert={counts.overdue > 0}
        onPress={onOpenAgenda}
      />
    </CounterRow>
  );
}
