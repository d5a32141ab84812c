import type { Progress } from '@/domain/status';

const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

/** Both languages group thousands with a comma. */
export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** Returns "1 task" or "2 tasks". English only: Japanese has no plural. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Returns "2/5". */
export function formatFraction({ completedCount, leafCount }: Progress): string {
  return `${completedCount}/${leafCount}`;
}
