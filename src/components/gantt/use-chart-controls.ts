import { type RefObject, useRef, useState } from 'react';

import type { ChartScale } from '@/domain/gantt/timeline';
import { useActions, useAppState } from '@/hooks/use-app-store';

export interface ChartHandle {
  scrollToToday: () => void;
}

interface ChartControls {
  chartRef: RefObject<ChartHandle | null>;
  scale: ChartScale;
  selectScale: (scale: ChartScale) => void;
  showToday: () => void;
}

/** The state that a chart shares with its controls. Day and Week are stored; Fit lasts as long as the screen. */
export function useChartControls(): ChartControls {
  const { updateSettings } = useActions();
  const storedScale = useAppState((state) => state.settings.ganttScale);
  const [isFit, setIsFit] = useState(false);
  const chartRef = useRef<ChartHandle>(null);

  function selectScale(scale: ChartScale): void {
    if (scale === 'fit' || scale === storedScale) return setIsFit(scale === 'fit');
    // Leaving Fit before the write would show the previous stored scale for a moment.
    void updateSettings({ ganttScale: scale }).then(() => setIsFit(false));
  }

  /** Fit may not contain today, so this returns to the stored scale. */
  function showToday(): void {
    chartRef.current?.scrollToToday();
    setIsFit(false);
  }

  return { chartRef, scale: isFit ? 'fit' : storedScale, selectScale, showToday };
}
