import { type RefObject, useRef, useState } from 'react';

import type { ChartScale } from '@/domain/gantt/timeline';

export interface ChartHandle {
  scrollToToday: () => void;
}

interface ChartControls {
  chartRef: RefObject<ChartHandle | null>;
  scale: ChartScale;
  selectScale: (scale: ChartScale) => void;
  showToday: () => void;
}

export type ColumnScale = Exclude<ChartScale, 'fit'>;

/** The state that a chart shares with its controls. The caller keeps Day or Week; Fit lasts as long as the screen. */
export function useChartControls(
  columnScale: ColumnScale,
  setColumnScale: (scale: ColumnScale) => unknown,
): ChartControls {
  const [isFit, setIsFit] = useState(false);
  const chartRef = useRef<ChartHandle>(null);

  async function selectScale(scale: ChartScale): Promise<void> {
    if (scale === 'fit' || scale === columnScale) return setIsFit(scale === 'fit');
    // Leaving Fit before the write would show the previous stored scale for a moment.
    await setColumnScale(scale);
    setIsFit(false);
  }

  /** Fit may not contain today, so this returns to Day or Week. */
  function showToday(): void {
    chartRef.current?.scrollToToday();
    setIsFit(false);
  }

  return { chartRef, scale: isFit ? 'fit' : columnScale, selectScale, showToday };
}
