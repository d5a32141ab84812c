import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { DayRange } from '@/domain/dates';
import { type ChartScale, createTimeline } from '@/domain/gantt/timeline';
import { useAppState } from '@/hooks/use-app-store';
import { useWindowLayout } from '@/hooks/use-window-layout';

import { type ChartLayout, getTitleWidth, HEADER_HEIGHT, ROW_HEIGHT } from './chart-layout';

interface MeasuredLayout {
  layout: ChartLayout;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** The window's height stands in for the chart's until `onLayout` reports it. */
export function useChartLayout(width: number, scale: ChartScale, barRange: DayRange | null): MeasuredLayout {
  const today = useAppState((state) => state.today);
  const { height: windowHeight, rowScale } = useWindowLayout();
  const [measuredHeight, setMeasuredHeight] = useState(0);
  const isMeasured = measuredHeight > 0;
  const titleWidth = getTitleWidth(width);
  const viewportWidth = width - titleWidth;
  return {
    layout: {
      timeline: createTimeline(scale, barRange, today, viewportWidth),
      titleWidth,
      viewportWidth,
      viewportHeight: (isMeasured ? measuredHeight : windowHeight) - HEADER_HEIGHT * rowScale,
      rowScale,
      rowHeight: ROW_HEIGHT * rowScale,
      isMeasured,
    },
    onLayout: ({ nativeEvent }) => setMeasuredHeight(nativeEvent.layout.height),
  };
}
