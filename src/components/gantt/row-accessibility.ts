import type { AccessibilityProps } from 'react-native';

import type { EpochDay } from '@/domain/dates';
import { type DragMode, getMovableRange, isResizable, limitDayCount } from '@/domain/gantt/drag';
import type { ItemRow } from '@/domain/gantt/rows';
import type { Dictionary } from '@/i18n/dictionaries';

import type { CommitDrag } from './use-bar-drag';

/** `name` is also the action's key in the dictionary. */
const DATE_ACTIONS = [
  { name: 'moveEarlier', mode: 'move', dayCount: -1 },
  { name: 'moveLater', mode: 'move', dayCount: 1 },
  { name: 'startEarlier', mode: 'resizeStart', dayCount: -1 },
  { name: 'startLater', mode: 'resizeStart', dayCount: 1 },
  { name: 'endEarlier', mode: 'resizeEnd', dayCount: -1 },
  { name: 'endLater', mode: 'resizeEnd', dayCount: 1 },
  { name: 'scheduleToday', mode: 'schedule', dayCount: 0 },
] as const;

function listDragModes(row: ItemRow): DragMode[] {
  if (!row.range) return ['schedule'];
  if (isResizable(row)) return ['move', 'resizeStart', 'resizeEnd'];
  return getMovableRange(row) ? ['move'] : [];
}

/** Returns the screen reader's equivalents of dragging the row's bar. */
export function getDateActionProps(
  row: ItemRow,
  today: EpochDay,
  strings: Dictionary,
  onCommitDrag: CommitDrag,
): AccessibilityProps {
  const modes = listDragModes(row);
  const range = getMovableRange(row) ?? { startDay: today, endDay: today };
  const actions = DATE_ACTIONS.map((action) => ({
    ...action,
    drag: { rowId: row.id, mode: action.mode, range },
  })).filter(({ drag, dayCount }) => modes.includes(drag.mode) && limitDayCount(drag, dayCount) === dayCount);
  return {
    accessibilityActions: actions.map(({ name }) => ({ name, label: strings.gantt[name] })),
    onAccessibilityAction({ nativeEvent }) {
      const action = actions.find(({ name }) => name === nativeEvent.actionName);
      if (action) void onCommitDrag(action.drag, action.dayCount);
    },
  };
}
