import { useEffect, useEffectEvent, useRef } from 'react';

import type { ChartRow } from '@/domain/gantt/rows';

/** A new object whenever a row should be scrolled into view. */
export interface RevealRequest {
  taskId: string;
}

/** Calls `onReveal` once per request, as soon as its row is in `rows`. */
export function useRowReveal(
  request: RevealRequest | null,
  rows: readonly ChartRow[],
  onReveal: (rowIndex: number) => void,
): void {
  const handledRequest = useRef<RevealRequest | null>(null);
  const revealRow = useEffectEvent(onReveal);

  useEffect(() => {
    if (!request || request === handledRequest.current) return;
    const rowIndex = rows.findIndex((row) => row.id === request.taskId);
    if (rowIndex < 0) return;
    // Android runs a scroll command before the views of the same commit, and would clamp it to the old content height.
    const frameId = requestAnimationFrame(() => {
      handledRequest.current = request;
      revealRow(rowIndex);
    });
    return () => cancelAnimationFrame(frameId);
  }, [request, rows]);
}
