import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import type { EpochDay } from '@/domain/dates';
import { getPeriod, listPeriods, type UpperUnit } from '@/domain/gantt/periods';
import { getSpan } from '@/domain/gantt/timeline';
import { useDictionary } from '@/hooks/use-app-store';
import { createThemedStyles } from '@/hooks/use-theme';
import { BORDER_WIDTH, SPACING } from '@/theme/metrics';

import type { ChartLayout } from './chart-layout';
import { useMountedDays, useViewport } from './TimelineProvider';

/** From long to short. Each `name` is a function of the dictionary's `dates`. */
const LABEL_FORMATS = [
  { unit: 'year', minWidth: 56, name: 'formatYear' },
  { unit: 'month', minWidth: 124, name: 'formatMonthAndYear' },
  { unit: 'month', minWidth: 36, name: 'formatMonth' },
] as const;

type FormatName = (typeof LABEL_FORMATS)[number]['name'];

function findFormatName(unit: UpperUnit, width: number): FormatName | undefined {
  return LABEL_FORMATS.find((format) => format.unit === unit && width >= format.minWidth)?.name;
}

interface UpperLabelProps {
  startDay: EpochDay;
  /** Undefined if no label fits. */
  formatName: FormatName | undefined;
  /** The x of the period's divider. The pinned label has none. */
  left?: number;
}

function UpperLabel({ startDay, formatName, left }: UpperLabelProps): ReactElement {
  const { dates } = useDictionary();
  const styles = useStyles();
  return (
    <AppText variant="tab" numberOfLines={1} style={[styles.label, left !== undefined && [styles.divider, { left }]]}>
      {formatName ? dates[formatName](startDay) : ''}
    </AppText>
  );
}

interface UpperLabelsProps {
  layout: ChartLayout;
  unit: UpperUnit;
}

/** The label of the first visible month or year. It stays at the viewport's edge. */
export function PinnedUpperLabel({ layout, unit }: UpperLabelsProps): ReactElement {
  const { visibleDays } = useViewport();
  const { startDay, endDay } = getPeriod(visibleDays.startDay, unit);
  const width = (endDay - visibleDays.startDay) * layout.timeline.dayWidth;
  return <UpperLabel startDay={startDay} formatName={findFormatName(unit, width / layout.rowScale)} />;
}

/** The labels of the months or years after the pinned one. They scroll with the timeline. */
export function UpperLabels({ layout, unit }: UpperLabelsProps): ReactNode {
  const { timeline, rowScale } = layout;
  const { visibleDays } = useViewport();
  const mountedDays = useMountedDays();
  const pinnedEndDay = getPeriod(visibleDays.startDay, unit).endDay;
  return listPeriods({ startDay: pinnedEndDay + 1, endDay: mountedDays.endDay }, unit).map((period) => {
    const { left, width } = getSpan(timeline, period);
    const formatName = findFormatName(unit, Math.min(width, timeline.width - left) / rowScale);
    return <UpperLabel key={period.startDay} startDay={period.startDay} formatName={formatName} left={left} />;
  });
}

const useStyles = createThemedStyles(({ colors }) => ({
  label: { position: 'absolute', top: SPACING.xs + SPACING.xxs, paddingLeft: SPACING.sm + SPACING.xxs },
  divider: { borderLeftWidth: BORDER_WIDTH.thin, borderColor: colors.border },
}));
