import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { DayRange, EpochDay } from '@/domain/dates';
import { getBarSpan } from '@/domain/gantt/bar-layout';
import { listDaysOff } from '@/domain/gantt/days-off';
import { getDayOfMonth, listPeriods, type PeriodUnit } from '@/domain/gantt/periods';
import { getFirstWholeWeek, getSpan, type Span } from '@/domain/gantt/timeline';
import { useAppState, useDictionary } from '@/hooks/use-app-store';
import { createThemedStyles } from '@/hooks/use-theme';
import type { Dictionary } from '@/i18n/dictionaries';
import { BORDER_WIDTH, SPACING } from '@/theme/metrics';

import type { ChartLayout } from './chart-layout';
import { HeaderCell } from './HeaderCell';
import { useMountedDays, useViewport } from './TimelineProvider';

/** A narrower week is labeled with its day number alone. */
const MIN_MONTH_AND_DAY_WIDTH = 64;
const MIN_CLIPPED_MONTH_WIDTH = 36;
const MIN_CLIPPED_WIDTH = 56;
const MARKED_BAND_HEIGHT = 30;

function getPeriodLabel(day: EpochDay, unit: PeriodUnit, width: number, { dates }: Dictionary): string {
  if (unit === 'week') return width >= MIN_MONTH_AND_DAY_WIDTH ? dates.formatMonthAndDay(day) : `${getDayOfMonth(day)}`;
  return unit === 'month' || unit === 'quarter' ? dates.formatMonth(day) : dates.formatYear(day);
}

/** The timeline's ends can clip a period. Returns the part that remains, and whether its label fits there. */
function clipPeriod(period: DayRange, unit: PeriodUnit, layout: ChartLayout): Span & { hasRoomForLabel: boolean } {
  const span = getSpan(layout.timeline, period);
  const left = Math.max(span.left, 0);
  const width = Math.min(span.left + span.width, layout.timeline.width) - left;
  const minWidth = unit === 'month' || unit === 'quarter' ? MIN_CLIPPED_MONTH_WIDTH : MIN_CLIPPED_WIDTH;
  return { left, width, hasRoomForLabel: width >= Math.min(Math.floor(span.width), minWidth * layout.rowScale) };
}

interface PeriodCellProps extends DayRange, Span {
  unit: PeriodUnit;
  rowScale: number;
  showsHolidays: boolean;
  hasLabel: boolean;
}

const PeriodCell = memo(function PeriodCell(props: PeriodCellProps): ReactElement {
  const { startDay, endDay, unit, left, width, rowScale, showsHolidays, hasLabel } = props;
  const strings = useDictionary();
  const styles = useStyles();
  const range = { startDay, endDay };
  const hasHoliday = unit === 'week' && listDaysOff(range, showsHolidays).some((run) => run.isHoliday);
  return (
    <HeaderCell left={left} width={width} rowScale={rowScale} holidayRange={hasHoliday ? range : null}>
      {hasLabel && (
        <AppText variant="strongCaption" color="secondaryText" isScaleLimited numberOfLines={1} style={styles.label}>
          {getPeriodLabel(startDay, unit, width / rowScale, strings)}
        </AppText>
      )}
    </HeaderCell>
  );
});

interface PeriodCellsProps {
  layout: ChartLayout;
  unit: PeriodUnit;
  /** The days of a dragged bar. */
  markedRange: DayRange | null;
}

/** The header's lower row as weeks, or as longer periods in Fit. */
export function PeriodCells({ layout, unit, markedRange }: PeriodCellsProps): ReactElement {
  const styles = useStyles();
  const { offset } = useViewport();
  const mountedDays = useMountedDays();
  const showsHolidays = useAppState((state) => state.settings.showJapaneseHolidays);
  const markedSpan = markedRange && getBarSpan(layout.timeline, markedRange, mountedDays);
  // A week's label names its Monday, so it is hidden once that day is scrolled away; a part of it would be misread.
  const firstLabeledDay = unit === 'week' ? getFirstWholeWeek(layout.timeline, offset).startDay : -Infinity;
  return (
    <>
      {markedSpan && <View style={[styles.markedBand, markedSpan, { height: MARKED_BAND_HEIGHT * layout.rowScale }]} />}
      {listPeriods(mountedDays, unit).map((period) => {
        const { hasRoomForLabel, ...span } = clipPeriod(period, unit, layout);
        return (
          <PeriodCell
            key={period.startDay}
            {...period}
            {...span}
            unit={unit}
            rowScale={layout.rowScale}
            showsHolidays={showsHolidays}
            hasLabel={hasRoomForLabel && period.startDay >= firstLabeledDay}
          />
        );
      })}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  label: {
    paddingLeft: SPACING.xs,
    paddingBottom: SPACING.md,
    borderLeftWidth: BORDER_WIDTH.thin,
    borderColor: colors.divider,
  },
  markedBand: { position: 'absolute', bottom: 0, backgroundColor: colors.accentTint },
}));
