import { formatCount, formatNumber } from '@/i18n/numbers';

function formatOffset(dayCount: number): string {
  return `${formatCount(Math.abs(dayCount), 'day')} ${dayCount < 0 ? 'earlier' : 'later'}`;
}

export const shift = {
  title: 'Shift dates',
  scope: 'Apply to',
  scopes: { task: 'This task', taskAndLater: 'This and later tasks', project: 'Whole project' },
  direction: 'Direction',
  directions: { earlier: 'Earlier', later: 'Later' },
  amount: 'Amount',
  /** Japanese words an amount differently from a duration. */
  dayAmount: (count: number) => formatCount(count, 'day'),
  otherAmount: 'Other',
  unit: 'Unit',
  units: { days: 'Days', weeks: 'Weeks' },
  countLabels: { days: 'Number of days', weeks: 'Number of weeks' },
  invalidCount: (maxCount: number) => `Enter a whole number from 1 to ${formatNumber(maxCount)}.`,
  includeCompleted: 'Include Completed tasks',
  taskCount: (count: number) => `${formatCount(count, 'task')} will move`,
  skippedCount: (count: number) => `${formatCount(count, 'Completed task')} will stay.`,
  taskDates: (range: string) => `This task: ${range}`,
  projectEnd: (date: string) => `New project end: ${date}`,
  sameProjectEnd: (date: string) => `The project still ends on ${date}.`,
  onlyCompletedTasks: 'These tasks are all Completed. Include Completed tasks to move them.',
  apply: 'Apply',
  tasksShifted: (count: number, dayCount: number) => `${formatCount(count, 'task')} moved ${formatOffset(dayCount)}`,
  taskMoved: formatOffset,
  datesChanged: 'Dates changed',
  shiftLaterTasks: 'Shift later tasks',
};
