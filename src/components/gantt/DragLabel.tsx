import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { getDraggedRange } from '@/domain/gantt/drag';
import { getDayX } from '@/domain/gantt/timeline';
import { useDictionary } from '@/hooks/use-app-store';
import { createThemedStyles } from '@/hooks/use-theme';
import { RADIUS, SPACING } from '@/theme/metrics';

import type { ChartLayout } from './chart-layout';
import { useViewport } from './TimelineProvider';
import type { ActiveDrag } from './use-bar-drag';

const LABEL_HEIGHT = 28;
/** About half the label's width, which centers it over a dragged end. */
const END_LABEL_OFFSET = 80;

interface DragLabelProps {
  activeDrag: ActiveDrag;
  layout: ChartLayout;
}

/** The new dates and the difference, above the dragged bar. It lies outside both scroll views, so neither clips it. */
export function DragLabel({ activeDrag, layout }: DragLabelProps): ReactElement {
  const { drag, dayCount, rowIndex, scrollY } = activeDrag;
  const { timeline, titleWidth, rowHeight, rowScale } = layout;
  const strings = useDictionary();
  const styles = useStyles();
  const { offset } = useViewport();
  const range = getDraggedRange(drag, dayCount);
  const dates = strings.dates.formatRangeWithoutYear(range);
  const hasDifference = dayCount !== 0 && drag.mode !== 'schedule';
  const contentX =
    drag.mode === 'resizeEnd'
      ? getDayX(timeline, range.endDay + 1) - END_LABEL_OFFSET
      : getDayX(timeline, range.startDay);
  const height = LABEL_HEIGHT * rowScale;

  return (
    <View style={[styles.row, { top: rowIndex * rowHeight - scrollY - height, height }]}>
      <View style={[styles.spacer, { width: titleWidth + Math.max(contentX - offset, 0) }]} />
      <View style={styles.label}>
        <AppText variant="strongCaption" color="onAction" isScaleLimited numberOfLines={1}>
          {hasDifference ? strings.gantt.draggedDates(dates, dayCount) : dates}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { position: 'absolute', left: 0, right: SPACING.xs, flexDirection: 'row', pointerEvents: 'none' },
  // It shrinks before the label would leave the chart.
  spacer: { flexShrink: 1 },
  label: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.action,
  },
}));
