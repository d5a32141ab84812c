import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { useWindowLayout } from '@/hooks/use-window-layout';

interface ChartHeight {
  /** The window's height until the chart is measured. */
  height: number;
  /** False before the first layout, and while the chart's tab is hidden. */
  isMeasured: boolean;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function useChartHeight(): ChartHeight {
  const windowHeight = useWindowLayout().height;
  const [measuredHeight, setMeasuredHeight] = useState(0);
  const isMeasured = measuredHeight > 0;
  return {
    height: isMeasured ? measuredHeight : windowHeight,
    isMeasured,
    onLayout: ({ nativeEvent }) => setMeasuredHeight(nativeEvent.layout.height),
  };
}
