import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { EdgeMarker } from '@/domain/gantt/bar-layout';
import type { ItemRow } from '@/domain/gantt/rows';
import { useDictionary } from '@/hooks/use-app-store';
import type { Dictionary } from '@/i18n/dictionaries';
import { ICON_SIZE, SPACING } from '@/theme/metrics';

import { BarContent } from './BarShape';
import type { ChartLayout } from './chart-layout';
import type { PositionedBar } from './positioned-bars';

export function formatMarkerDate({ day, hasYear }: EdgeMarker, { dates }: Dictionary): string {
  return hasYear ? dates.formatDate(day) : dates.formatMonthAndDay(day);
}

interface EdgeItemProps {
  row: ItemRow;
  top: number;
  height: number;
}

const MarkerLabel = memo(function MarkerLabel(props: EdgeItemProps & EdgeMarker): ReactElement {
  const { row, top, height, side } = props;
  const strings = useDictionary();
  return (
    <View style={[styles.marker, styles[side], { top, height }]}>
      <Icon name={`chevron-${side}`} size={ICON_SIZE.sm} color={row.status} />
      <AppText variant="caption" color="secondaryText" isScaleLimited>
        {formatMarkerDate(props, strings)}
      </AppText>
    </View>
  );
});

const PinnedLabel = memo(function PinnedLabel(
  props: EdgeItemProps & { width: number; hasTitle: boolean },
): ReactElement {
  const { row, top, height, width, hasTitle } = props;
  return (
    <View style={[styles.pinnedLabel, { top, height, width }]}>
      <BarContent row={row} hasTitle={hasTitle} />
    </View>
  );
});

/**
 * What stays at the viewport's edges: a marker for each off-screen bar, and the title of a bar whose start is scrolled
 * away. It lies above the horizontal scroll view, so it cannot lag behind a fling, and it takes no touches.
 */
export function EdgeLayer({ bars, layout }: { bars: readonly PositionedBar[]; layout: ChartLayout }): ReactElement {
  return (
    <View aria-hidden style={[styles.layer, { left: layout.titleWidth }]}>
      {bars.map(({ row, top, marker, labelPlacement, pinnedWidth, isLifted }) => {
        const itemProps = { row, top, height: layout.rowHeight };
        if (marker) return <MarkerLabel key={row.id} {...itemProps} {...marker} />;
        if (isLifted || pinnedWidth === 0) return null;
        return <PinnedLabel key={row.id} {...itemProps} width={pinnedWidth} hasTitle={labelPlacement === 'inside'} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  marker: { position: 'absolute', alignItems: 'center', paddingHorizontal: SPACING.xs },
  left: { left: 0, flexDirection: 'row' },
  right: { right: 0, flexDirection: 'row-reverse' },
  pinnedLabel: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.sm,
  },
});
