import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { LiveText } from '@/components/ui/LiveText';
import { Notice } from '@/components/ui/Notice';
import type { DayRange } from '@/domain/dates';
import { isWithinDateLimits, type ShiftPreview } from '@/domain/shift';
import { useDictionary } from '@/hooks/use-app-store';
import { createThemedStyles } from '@/hooks/use-theme';
import { RADIUS, SPACING } from '@/theme/metrics';

interface ShiftSummaryProps {
  preview: ShiftPreview;
  /** The project's range before the shift. */
  currentRange: DayRange | null;
}

/** What a shift will do, or why it cannot be applied. */
export function ShiftSummary({ preview, currentRange }: ShiftSummaryProps): ReactElement | null {
  const { shift, dates, errors } = useDictionary();
  const styles = useStyles();
  const { taskCount, skippedCount, projectRange, taskRange } = preview;

  if (!currentRange || !projectRange) return null;
  if (taskCount === 0) return <Notice message={shift.onlyCompletedTasks} />;
  if (!isWithinDateLimits(projectRange)) return <Notice isWarning message={errors.dateOutOfRange} />;

  const isEndUnchanged = projectRange.endDay === currentRange.endDay;
  const endDate = dates.formatDate(projectRange.endDay);
  return (
    <View accessible style={styles.summary}>
      <LiveText variant="cardTitle">{shift.taskCount(taskCount)}</LiveText>
      {taskRange && <AppText>{shift.taskDates(dates.formatRangeWithWeekdays(taskRange))}</AppText>}
      <AppText>{isEndUnchanged ? shift.sameProjectEnd(endDate) : shift.projectEnd(endDate)}</AppText>
      {skippedCount > 0 && <AppText color="secondaryText">{shift.skippedCount(skippedCount)}</AppText>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: { gap: SPACING.xxs, padding: SPACING.md, borderRadius: RADIUS.field, backgroundColor: colors.selected },
}));
