import { formatCount, formatNumber } from '@/i18n/numbers';

export const gantt = {
  scales: { day: 'Day', week: 'Week', fit: 'Fit' },
  taskColumn: 'Task',
  projectColumn: 'Project',
  emptyTitle: 'Add dates to tasks to see them here.',
  noTasksMessage: 'This project has no tasks yet.',
  unscheduled: (count: number) => `Unscheduled · ${formatNumber(count)}`,
  scheduleHint: 'Touch and hold a day to set a date',
  subtaskOf: (parentTitle: string) => `Subtask of ${parentTitle}`,
  holiday: (date: string, name: string) => `${date}: ${name}`,
  scrollToBar: (title: string, date: string) => `${date}, scroll to ${title}`,
  draggedDates: (dates: string, dayCount: number) =>
    `${dates} · ${dayCount < 0 ? '−' : '+'}${formatCount(Math.abs(dayCount), 'day')}`,
  moveEarlier: 'Move one day earlier',
  moveLater: 'Move one day later',
  startEarlier: 'Start one day earlier',
  startLater: 'Start one day later',
  endEarlier: 'End one day earlier',
  endLater: 'End one day later',
  scheduleToday: 'Schedule for today',
};
