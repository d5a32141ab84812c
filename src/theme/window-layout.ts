import { clamp } from '@/domain/numbers';

import { SPACING } from './metrics';
import { MAX_FONT_SCALE } from './typography';

const MEDIUM_MIN_WIDTH = 600;
const EXPANDED_MIN_WIDTH = 840;
const TALL_MIN_HEIGHT = 500;

export const RAIL_WIDTH = 76;
export const BOTTOM_BAR_HEIGHT = 56;
export const FLOATING_BUTTON_SIZE = 52;

export interface WindowLayout {
  width: number;
  height: number;
  /** Narrower than 600 points: a phone in portrait, or a tablet in Split View. */
  isCompact: boolean;
  /** A phone in landscape. */
  isShort: boolean;
  /** A short window with room for two columns in a dialog. */
  isShortAndWide: boolean;
  gutter: number;
  /** The factor by which rows of fixed height grow with the system font size. */
  rowScale: number;
}

/** The size class depends on the window, never on the device. */
export function getWindowLayout(width: number, height: number, fontScale: number): WindowLayout {
  const isCompact = width < MEDIUM_MIN_WIDTH;
  const isExpanded = width >= EXPANDED_MIN_WIDTH;
  const isShort = height < TALL_MIN_HEIGHT;
  return {
    width,
    height,
    isCompact,
    isShort,
    isShortAndWide: isShort && !isCompact,
    gutter: isCompact ? SPACING.lg : isExpanded ? SPACING.xxl : SPACING.xl,
    rowScale: clamp(fontScale, 1, MAX_FONT_SCALE),
  };
}
