import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { ProjectSummary } from '@/domain/project-summary';
import { getProgressPercent } from '@/domain/status';
import { useDictionary } from '@/hooks/use-app-store';
import type { Dictionary } from '@/i18n/dictionaries';
import { SPACING } from '@/theme/metrics';

interface ProjectTitleProps {
  name: string;
  isLarge: boolean;
  /** If set, the progress and the date range follow the name. */
  summary?: ProjectSummary;
}

function describeSchedule({ range, leafCount }: ProjectSummary, strings: Dictionary): string {
  if (range) return strings.dates.formatRange(range);
  return leafCount === 0 ? strings.projects.noTasks : strings.common.noDates;
}

export function ProjectTitle({ name, isLarge, summary }: ProjectTitleProps): ReactElement {
  const strings = useDictionary();
  return (
    <View style={styles.row}>
      <AppText
        role="heading"
        aria-level={1}
        variant={isLarge ? 'pageTitle' : 'dialogTitle'}
        numberOfLines={1}
        style={styles.name}
      >
        {name}
      </AppText>
      {summary && (
        <AppText variant="caption" color="secondaryText" isScaleLimited numberOfLines={1} style={styles.summary}>
          {`${getProgressPercent(summary)}% · ${describeSchedule(summary, strings)}`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md },
  summary: { flexShrink: 0, marginRight: SPACING.md },
  name: { flexShrink: 1 },
});
