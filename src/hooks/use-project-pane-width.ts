import { RAIL_WIDTH } from '@/theme/window-layout';

import { useContentWidth } from './use-task-detail';
import { useWindowLayout } from './use-window-layout';

/** The width of the List or Gantt tab: the window without its insets, the rail and a docked task detail. */
export function useProjectPaneWidth(): number {
  const { isCompact } = useWindowLayout();
  return useContentWidth() - (isCompact ? 0 : RAIL_WIDTH);
}
