import type { OutlineWarning, OutlineWarningCode } from './outline-types';

/** Returns no warning if `subjects` is empty. */
export function createWarnings(code: OutlineWarningCode, subjects: OutlineWarning['subjects']): OutlineWarning[] {
  return subjects.length > 0 ? [{ code, subjects }] : [];
}

/** Returns one warning that names each line of `items` once, or no warning if `items` is empty. */
export function createLineWarnings(
  code: OutlineWarningCode,
  items: readonly { lineNumber: number }[],
): OutlineWarning[] {
  return createWarnings(code, [...new Set(items.map((item) => item.lineNumber))]);
}
