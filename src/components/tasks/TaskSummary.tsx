import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { countDays, type DayRange } from '@/domain/dates';
import { getYear } from '@/domain/months';
import { getTaskAttachments } from '@/domain/records';
import { countOverdueDays, type TaskNode } from '@/domain/task-tree';
import { useAppState, useDictionary } from '@/hooks/use-app-store';
import { useOpenTask } from '@/hooks/use-task-detail';
import { formatFraction } from '@/i18n/numbers';
import { ICON_SIZE, SPACING } from '@/theme/metrics';

import type { RowLayout } from './row-layout';

const DAYS_PER_YEAR = 365;

interface TaskSummaryProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  node: TaskNode;
  layout: RowLayout;
  isBold?: boolean;
  /** Shown above the title, where the surrounding rows do not tell the task's project and parent. */
  path?: string;
  /** Follows the dates. */
  dateNote?: string;
}

/** The main part of every task row: title, dates and marks. A tap opens the task. */
export function TaskSummary({
  node,
  layout,
  isBold = false,
  path,
  dateNote,
  style,
  ...touchableProps
}: TaskSummaryProps): ReactElement {
  const strings = useDictionary();
  const openTask = useOpenTask();
  const { task, range, subtaskProgress } = node;
  const today = useAppState((state) => state.today);
  const attachmentCount = useAppState((state) => getTaskAttachments(state.records, task.id).length);

  /** Shortens the range, because an ellipsis would hide its end. A parent has less room, for its progress figure. */
  function formatNarrowRange(days: DayRange): string {
    const startsOrEndsInCurrentYear = [days.startDay, days.endDay].some((day) => getYear(day) === getYear(today));
    return subtaskProgress && startsOrEndsInCurrentYear && countDays(days) <= DAYS_PER_YEAR
      ? strings.dates.formatRangeWithoutYear(days)
      : strings.dates.formatShortRange(days);
  }

  const overdueDayCount = countOverdueDays(node, today);
  const hasMemo = task.memo.trim() !== '';
  const progressText = subtaskProgress && formatFraction(subtaskProgress);
  const fullDateText = range ? strings.dates.formatRange(range) : strings.common.noDates;
  const dateText = range && !layout.hasFullDates ? formatNarrowRange(range) : fullDateText;
  const overdueText = overdueDayCount > 0 && strings.tasks.overdueDays(overdueDayCount);
  const labelParts = [
    task.title,
    path,
    subtaskProgress && strings.projects.progressCount(subtaskProgress),
    fullDateText,
    dateNote,
    overdueText,
    hasMemo && strings.tasks.hasMemo,
    attachmentCount > 0 && strings.tasks.attachmentCount(attachmentCount),
  ];
  const progress = progressText && (
    <AppText variant="strongCaption" color="secondaryText" isScaleLimited>
      {layout.isWide ? progressText : `${progressText} ·`}
    </AppText>
  );

  return (
    <Touchable
      aria-label={strings.common.joinDetails(labelParts)}
      onPress={() => openTask(task.id)}
      style={[styles.summary, style]}
      {...touchableProps}
    >
      <View style={styles.lines}>
        {path !== undefined && (
          <AppText variant="micro" color="secondaryText" numberOfLines={1}>
            {path}
          </AppText>
        )}
        <AppText
          variant={isBold ? 'strongBody' : 'body'}
          color={node.status === 'completed' && !isBold ? 'secondaryText' : 'text'}
          isScaleLimited
          numberOfLines={1}
        >
          {task.title}
        </AppText>
        <View style={styles.details}>
          {!layout.isWide && progress}
          {overdueText && !layout.isWide && <Icon name="error" size={ICON_SIZE.sm} color="danger" />}
          <AppText
            variant={overdueText ? 'strongCaption' : 'caption'}
            color={overdueText ? 'danger' : 'secondaryText'}
            isScaleLimited
            numberOfLines={1}
            style={styles.dates}
          >
            {dateText}
            {dateNote !== undefined && (
              <AppText variant="strongCaption" color="danger" isScaleLimited>{` ${dateNote}`}</AppText>
            )}
            {overdueText && layout.isWide && ` · ${overdueText}`}
          </AppText>
          {hasMemo && <Icon name="notes" size={ICON_SIZE.sm} />}
          {attachmentCount > 0 && <Icon name="attach-file" size={ICON_SIZE.sm} />}
        </View>
      </View>
      {layout.isWide && progress}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  lines: { flex: 1 },
  details: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  dates: { flexShrink: 1 },
});
