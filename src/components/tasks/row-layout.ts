import { SPACING } from '@/theme/metrics';

const WIDE_MIN_WIDTH = 600;
const FULL_DATES_MIN_WIDTH = 460;
const BADGE_LABEL_MIN_WIDTH = 320;

export const PARENT_ROW_HEIGHT = 60;
export const SUBTASK_ROW_HEIGHT = 56;
export const GROUP_GAP = SPACING.md;

/** What a task row has room for. */
export interface RowLayout {
  /** A wide row spells out the overdue days, and in the list has a menu button and a drag handle. */
  isWide: boolean;
  hasFullDates: boolean;
  hasBadgeLabel: boolean;
  /** The factor by which fixed sizes follow the system font size. */
  scale: number;
}

export function getRowLayout(rowWidth: number, scale: number): RowLayout {
  return {
    isWide: rowWidth >= WIDE_MIN_WIDTH,
    hasFullDates: rowWidth / scale >= FULL_DATES_MIN_WIDTH,
    hasBadgeLabel: rowWidth / scale >= BADGE_LABEL_MIN_WIDTH,
    scale,
  };
}
