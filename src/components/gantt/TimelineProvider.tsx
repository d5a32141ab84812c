import { createContext, type ReactElement, type ReactNode } from 'react';

import type { DayRange } from '@/domain/dates';
import { getMountedDays } from '@/domain/gantt/mounted-window';
import { getDaysInSpan, type ScrollAnchor } from '@/domain/gantt/timeline';
import { useRequiredContext } from '@/hooks/use-required-context';

import type { ChartLayout } from './chart-layout';
import { type TimelineScroll, useTimelineScroll } from './use-timeline-scroll';

interface Viewport {
  /** The timeline's scroll offset when a day last entered or left the viewport. */
  offset: number;
  visibleDays: DayRange;
}

const TimelineScrollContext = createContext<TimelineScroll | null>(null);
const MountedDaysContext = createContext<DayRange | null>(null);
const ViewportContext = createContext<Viewport | null>(null);

/** Takes the range as two numbers, so that the context's value keeps its identity until one of them changes. */
function MountedDaysProvider({ startDay, endDay, children }: DayRange & { children: ReactNode }): ReactElement {
  return <MountedDaysContext value={{ startDay, endDay }}>{children}</MountedDaysContext>;
}

interface TimelineProviderProps {
  layout: ChartLayout;
  initialAnchor: ScrollAnchor;
  children: ReactNode;
}

/** Holds the horizontal position, so that a scroll renders only the components that read it and not `children`. */
export function TimelineProvider({ layout, initialAnchor, children }: TimelineProviderProps): ReactElement {
  const { timeline, viewportWidth, isMeasured } = layout;
  const { timelineScroll, offset } = useTimelineScroll(layout, initialAnchor);
  const span = { left: offset, width: viewportWidth };
  return (
    <TimelineScrollContext value={timelineScroll}>
      <MountedDaysProvider {...getMountedDays(timeline, span, isMeasured)}>
        <ViewportContext value={{ offset, visibleDays: getDaysInSpan(timeline, span) }}>{children}</ViewportContext>
      </MountedDaysProvider>
    </TimelineScrollContext>
  );
}

/** Does not change during a scroll. */
export function useTimelineScrollContext(): TimelineScroll {
  return useRequiredContext(TimelineScrollContext, 'TimelineProvider');
}

/** The visible days and their overscan. They change in steps of several days. */
export function useMountedDays(): DayRange {
  return useRequiredContext(MountedDaysContext, 'TimelineProvider');
}

/** Changes with every scrolled day, so read it in a small component whose children are memoized. */
export function useViewport(): Viewport {
  return useRequiredContext(ViewportContext, 'TimelineProvider');
}
