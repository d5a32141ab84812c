import { useEffectEvent, useLayoutEffect, useState } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import type { Drag } from '@/domain/gantt/drag';
import type { ChartRow, ItemRow } from '@/domain/gantt/rows';
import { useServices } from '@/hooks/use-app-store';

import type { ChartLayout } from './chart-layout';
import { type DragTracker, useDragTracker } from './use-drag-tracker';

/** Writes the result of `drag`, and resolves when the write has succeeded or failed. */
export type CommitDrag = (drag: Drag, dayCount: number) => Promise<unknown>;

/** A bar under the finger, or a dropped bar that waits for its write. */
export interface ActiveDrag {
  drag: Drag;
  /** The snapped distance. */
  dayCount: number;
  row: ItemRow;
  rowIndex: number;
  /** The rows do not scroll during a drag. */
  scrollY: number;
}

interface BarDragOptions {
  rows: readonly ChartRow[];
  layout: ChartLayout;
  scrollY: SharedValue<number>;
  onCommitDrag: CommitDrag | undefined;
}

export interface BarDrag {
  tracker: DragTracker;
  activeDrag: ActiveDrag | null;
  /** The row that was lifted last. It shows resize handles until the user taps elsewhere. */
  selectedRowId: string | null;
  clearSelection: () => void;
}

/** React's side of a drag: the lifted and the selected row, the haptics and the write. */
export function useBarDrag({ rows, layout, scrollY, onCommitDrag }: BarDragOptions): BarDrag {
  const { timeline, viewportWidth } = layout;
  const { haptics } = useServices();
  const [lastDrag, setLastDrag] = useState<ActiveDrag | null>(null);
  const [selectedRowId, setSelectedRowId] = useState<string | null>(null);

  function onStart(drag: Drag): void {
    const rowIndex = rows.findIndex(({ id }) => id === drag.rowId);
    const row = rows[rowIndex];
    if (row?.kind !== 'item') return;
    haptics.play('selection');
    setSelectedRowId(row.id);
    setLastDrag({ drag, dayCount: 0, row, rowIndex, scrollY: scrollY.get() });
  }

  function onSnap(dayCount: number): void {
    haptics.play('selection');
    setLastDrag((current) => current && { ...current, dayCount });
  }

  function onCancel(): void {
    setLastDrag(null);
  }

  async function commitDrop(drag: Drag, dayCount: number): Promise<void> {
    if (dayCount !== 0 || drag.mode === 'schedule') {
      haptics.play('light');
      await onCommitDrag?.(drag, dayCount);
    }
    // Another bar can be lifted while the write is pending.
    setLastDrag((current) => (current?.drag.rowId === drag.rowId ? null : current));
  }

  function onDrop(drag: Drag, dayCount: number): void {
    void commitDrop(drag, dayCount);
  }

  const tracker = useDragTracker({ timeline, viewportWidth, onStart, onSnap, onDrop, onCancel });

  // A rotation, a resized window or another scale moves the days under the finger, which would count as dragged distance.
  const cancelDrag = useEffectEvent(() => {
    if (lastDrag) scheduleOnUI(tracker.endDrag, false);
  });
  useLayoutEffect(() => cancelDrag(), [timeline.originDay, timeline.width, viewportWidth]);

  // A successful write replaces the row, so the lifted bar leaves in the same commit that draws the new dates.
  const activeDrag = lastDrag && rows[lastDrag.rowIndex] === lastDrag.row ? lastDrag : null;
  return { tracker, activeDrag, selectedRowId, clearSelection: () => setSelectedRowId(null) };
}
