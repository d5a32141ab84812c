import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { EdgeMarker } from '@/domain/gantt/bar-layout';
import type { ItemRow } from '@/domain/gantt/rows';
import { useDictionary } from '@/hooks/use-app-store';
import { createThemedStyles } from '@/hooks/use-theme';
import type { Dictionary } from '@/i18n/dictionaries';
import { BORDER_WIDTH, ICON_SIZE, RADIUS, SPACING } from '@/theme/metrics';

import { BarContent } from './BarShape';
import type { ChartLayout } from './chart-layout';
import { getBarLabel, getBarMarker, type PositionedBar } from './positioned-bars';
import { useViewport } from './TimelineProvider';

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
  const styles = useStyles();
  return (
    <View style={[styles.marker, styles[side], { top: top + height / 4, height: height / 2 }]}>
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
  const styles = useStyles();
  return (
    <View style={[styles.pinnedLabel, { top, height, width }]}>
      <BarContent row={row} hasTitle={hasTitle} />
    </View>
  );
});

interface EdgeLayerProps {
  bars: readonly PositionedBar[];
  layout: ChartLayout;
}

function EdgeLabels({ bars, layout }: EdgeLayerProps): ReactNode {
  const { visibleDays } = useViewport();
  return bars.map((bar) => {
    const itemProps = { row: bar.row, top: bar.top, height: layout.rowHeight };
    const marker = getBarMarker(bar, visibleDays);
    if (marker) return <MarkerLabel key={bar.row.id} {...itemProps} {...marker} />;
    const { placement, pinnedWidth } = getBarLabel(bar, layout, visibleDays);
    if (pinnedWidth === 0) return null;
    return <PinnedLabel key={bar.row.id} {...itemProps} width={pinnedWidth} hasTitle={placement === 'inside'} />;
  });
}

/**
 * What stays at the viewport's edges: a marker for each off-screen bar, and the title of a bar whose start is scrolled
 * away. It lies above the horizontal scroll view, so it cannot lag behind a fling, and it takes no touches.
 */
export function EdgeLayer({ bars, layout }: EdgeLayerProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.layer, { left: layout.titleWidth }]}>
      <EdgeLabels bars={bars} layout={layout} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  // The background keeps the today line out of the date.
  marker: {
    position: 'absolute',
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: BORDER_WIDTH.thin,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  left: { left: SPACING.xs, flexDirection: 'row', paddingRight: SPACING.sm },
  right: { right: SPACING.xs, flexDirection: 'row-reverse', paddingLeft: SPACING.sm },
  pinnedLabel: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.sm,
  },
}));
