import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { EpochDay } from '@/domain/dates';
import { getOffscreenSide, type OffscreenSide } from '@/domain/gantt/bar-layout';
import { getPeriod } from '@/domain/gantt/periods';
import type { ItemRow } from '@/domain/gantt/rows';
import { useDictionary } from '@/hooks/use-app-store';
import { ICON_SIZE, SPACING, TOUCH_TARGET_SIZE } from '@/theme/metrics';

import { BarContent } from './BarShape';
import type { ChartLayout } from './chart-layout';
import type { PlacedBar } from './placed-bars';

interface EdgeItemProps {
  row: ItemRow;
  top: number;
  height: number;
  titleWidth: number;
}

interface EdgeMarkerProps extends EdgeItemProps {
  side: OffscreenSide;
  /** The bar's day that is nearest to the viewport. */
  day: EpochDay;
  hasYear: boolean;
  onScrollToDay: (day: EpochDay) => void;
}

const EdgeMarker = memo(function EdgeMarker(props: EdgeMarkerProps): ReactElement {
  const { row, top, height, titleWidth, side, day, hasYear, onScrollToDay } = props;
  const strings = useDictionary();
  const date = (hasYear ? strings.dates.formatDate : strings.dates.formatMonthAndDay)(day);
  return (
    <Touchable
      aria-label={strings.gantt.scrollToBar(row.title, date)}
      onPress={() => onScrollToDay(day)}
      style={[styles.marker, { top, height }, side === 'left' ? { left: titleWidth } : styles.rightMarker]}
    >
      <Icon name={`chevron-${side}`} size={ICON_SIZE.sm} color={row.status} />
      <AppText variant="caption" color="secondaryText" isScaleLimited>
        {date}
      </AppText>
    </Touchable>
  );
});

const PinnedLabel = memo(function PinnedLabel(props: EdgeItemProps & { width: number }): ReactElement {
  const { row, top, height, titleWidth, width } = props;
  return (
    <View aria-hidden style={[styles.pinnedLabel, { top, height, left: titleWidth, width }]}>
      <BarContent row={row} hasTitle />
    </View>
  );
});

interface EdgeLayerProps {
  bars: readonly PlacedBar[];
  layout: ChartLayout;
  onScrollToDay: (day: EpochDay) => void;
}

/**
 * What stays at the viewport's edges: a marker for each off-screen bar, and the title of a bar whose start is scrolled
 * away. It lies outside the horizontal scroll view, so it needs no animated style.
 */
export function EdgeLayer({ bars, layout, onScrollToDay }: EdgeLayerProps): ReactNode {
  const { timeline, visibleDays, titleWidth, viewportWidth, rowHeight } = layout;
  const visibleYear = getPeriod(visibleDays.startDay, 'year');
  return bars.map(({ row, top, range, labelPlacement, isLifted }) => {
    if (isLifted) return null;
    const itemProps = { row, top, height: rowHeight, titleWidth };
    if (labelPlacement === 'pinned') {
      const width = Math.min((range.endDay - visibleDays.startDay) * timeline.dayWidth, viewportWidth);
      return <PinnedLabel key={row.id} {...itemProps} width={width} />;
    }
    const side = getOffscreenSide(range, visibleDays);
    if (!side) return null;
    const day = side === 'left' ? range.endDay : range.startDay;
    const hasYear = day < visibleYear.startDay || day > visibleYear.endDay;
    return (
      <EdgeMarker key={row.id} {...itemProps} side={side} day={day} hasYear={hasYear} onScrollToDay={onScrollToDay} />
    );
  });
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    minWidth: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  rightMarker: { right: 0, flexDirection: 'row-reverse' },
  pinnedLabel: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.sm,
    pointerEvents: 'none',
  },
});
