import { DAYS_PER_WEEK } from './dates';

export const SHIFT_UNITS = ['days', 'weeks'] as const;
export const MAX_SHIFT_COUNT = 9_999;

export type ShiftUnit = (typeof SHIFT_UNITS)[number];

/** Converts a typed count of `unit` to days. Returns null unless it is a whole number from 1 to MAX_SHIFT_COUNT. */
export function parseShiftAmount(countText: string, unit: ShiftUnit): number | null {
  const digits = countText.normalize('NFKC').trim();
  const count = /^\d+$/.test(digits) ? Number(digits) : 0;
  if (count < 1 || count > MAX_SHIFT_COUNT) return null;
  return unit === 'weeks' ? count * DAYS_PER_WEEK : count;
}
