import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { isResizable } from '@/domain/gantt/drag';
import { getMountedRows } from '@/domain/gantt/mounted-window';
import type { ChartRow, ItemRow } from '@/domain/gantt/rows';

import { BarLayer } from './BarLayer';
import type { ChartLayout } from './chart-layout';
import { ChartGrid } from './ChartGrid';
import { DragLabel } from './DragLabel';
import { EdgeLayer } from './EdgeLayer';
import { EdgeMarkerTargets } from './EdgeMarkerTargets';
import { LiftedBar } from './LiftedBar';
import { positionBars } from './positioned-bars';
import { ResizeHandles } from './ResizeHandles';
import type { RowHandlers } from './row-handlers';
import { SectionTitleRow } from './SectionTitleRow';
import { TimelineScrollView } from './TimelineScrollView';
import { TitleRow } from './TitleRow';
import type { BarDrag } from './use-bar-drag';
import { useLiftGesture, usePinchGesture } from './use-chart-gestures';
import type { RowScroll } from './use-row-scroll';

export interface ChartRowsProps extends RowHandlers {
  rows: readonly ChartRow[];
  isRowExpanded: (rowId: string) => boolean;
  /** Rows are memoized, so it must keep its identity between renders. */
  onSetRowExpanded: (rowId: string, isExpanded: boolean) => void;
  highlightedRowId?: string | null;
  /** The height at the chart's bottom that something else can cover. The last row can scroll clear of it. */
  bottomInset?: number;
}

interface ChartBodyProps extends ChartRowsProps {
  layout: ChartLayout;
  rowScroll: RowScroll;
  barDrag: BarDrag;
  onPinchStep: (isZoomingIn: boolean, focalX: number) => void;
}

/**
 * The titles and the horizontal scroll view are siblings in one vertical scroll view, so the platform itself keeps
 * titles and bars aligned. From back to front: titles, the scrolling timeline, and what stays fixed above it.
 */
export function ChartBody(props: ChartBodyProps): ReactElement {
  const { rows, layout, rowScroll, barDrag, highlightedRowId, bottomInset = 0 } = props;
  const { isRowExpanded, onSetRowExpanded, onOpenRow, onCommitDrag, onPinchStep } = props;
  const { titleWidth, viewportHeight, rowHeight, isMeasured } = layout;
  const { scrollRef, onScroll, scrollY, firstIndex } = rowScroll;
  const { tracker, activeDrag, selectedRowId, clearSelection } = barDrag;

  function openRow(row: ItemRow): void {
    clearSelection();
    onOpenRow(row);
  }

  const visibleCount = Math.ceil(viewportHeight / rowHeight);
  const { startIndex, endIndex } = getMountedRows({ firstIndex, visibleCount, rowCount: rows.length }, isMeasured);
  const mountedRows = rows.slice(startIndex, endIndex);
  const liftGesture = useLiftGesture({
    isEnabled: onCommitDrag !== undefined,
    mountedRows,
    firstMountedIndex: startIndex,
    layout,
    scrollY,
    tracker,
  });
  const pinchGesture = usePinchGesture(onPinchStep);

  const positionedRows = mountedRows.map((row, index) => ({ row, top: (startIndex + index) * rowHeight }));
  const bars = positionBars(positionedRows, activeDrag);
  const selectedBar = bars.find(({ row }) => row.id === selectedRowId);
  const section = positionedRows.find(({ row }) => row.kind === 'section');

  return (
    <GestureDetector gesture={Gesture.Race(liftGesture, pinchGesture)}>
      <View collapsable={false} style={styles.body}>
        <Animated.ScrollView
          ref={scrollRef}
          testID="gantt-rows"
          onScroll={onScroll}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { minHeight: rows.length * rowHeight + bottomInset }]}
        >
          {positionedRows.map(
            ({ row, top }) =>
              row.kind === 'item' && (
                <TitleRow
                  key={row.id}
                  row={row}
                  top={top}
                  height={rowHeight}
                  titleWidth={titleWidth}
                  isExpanded={isRowExpanded(row.id)}
                  isHighlighted={row.id === highlightedRowId || row.id === selectedRowId}
                  isLast={row === rows.at(-1)}
                  onSetExpanded={onSetRowExpanded}
                  onOpenRow={openRow}
                  onCommitDrag={onCommitDrag}
                />
              ),
          )}
          <TimelineScrollView layout={layout}>
            <ChartGrid layout={layout} top={startIndex * rowHeight} height={(endIndex - startIndex) * rowHeight} />
            {selectedRowId !== null && (
              <Pressable
                testID="gantt-deselect"
                accessible={false}
                tabIndex={-1}
                onPress={clearSelection}
                style={StyleSheet.absoluteFill}
              />
            )}
            <EdgeMarkerTargets bars={bars} layout={layout} />
            <BarLayer bars={bars} layout={layout} onOpenRow={openRow} onCommitDrag={onCommitDrag} />
            {selectedBar && isResizable(selectedBar.row) && (
              <ResizeHandles
                rowId={selectedBar.row.id}
                range={selectedBar.range}
                top={selectedBar.top}
                layout={layout}
                isDragging={activeDrag !== null}
                tracker={tracker}
                liftGesture={liftGesture}
              />
            )}
            {activeDrag && <LiftedBar activeDrag={activeDrag} layout={layout} tracker={tracker} />}
          </TimelineScrollView>
          <EdgeLayer bars={bars} layout={layout} />
          {section?.row.kind === 'section' && (
            <SectionTitleRow
              rowId={section.row.id}
              itemCount={section.row.itemCount}
              top={section.top}
              height={rowHeight}
              titleWidth={titleWidth}
              isExpanded={isRowExpanded(section.row.id)}
              hasScheduleHint={onCommitDrag !== undefined}
              onSetExpanded={onSetRowExpanded}
            />
          )}
        </Animated.ScrollView>
        {activeDrag && <DragLabel activeDrag={activeDrag} layout={layout} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { flexGrow: 1 },
});
