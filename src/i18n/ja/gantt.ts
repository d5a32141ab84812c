import type * as en from '@/i18n/en/gantt';
import { formatNumber } from '@/i18n/numbers';

export const gantt: typeof en.gantt = {
  scales: { day: '日', week: '週', fit: '全体' },
  taskColumn: 'タスク',
  projectColumn: 'プロジェクト',
  emptyTitle: 'タスクに日付を設定すると、\nここに表示されます。',
  noTasksMessage: 'まずはタスクを追加しましょう。',
  unscheduled: (count) => `日付未設定 · ${formatNumber(count)}`,
  scheduleHint: '設定したい日を長押し',
  subtaskOf: (parentTitle) => `「${parentTitle}」のサブタスク`,
  holiday: (date, name) => `${date} ${name}`,
  scrollToBar: (title, date) => `${date}、${title}までスクロール`,
  draggedDates: (dates, dayCount) => `${dates} · ${dayCount < 0 ? '−' : '+'}${formatNumber(Math.abs(dayCount))}日`,
  moveEarlier: '1日早める',
  moveLater: '1日遅らせる',
  startEarlier: '開始日を1日早める',
  startLater: '開始日を1日遅らせる',
  endEarlier: '終了日を1日早める',
  endLater: '終了日を1日遅らせる',
  scheduleToday: '今日の日付を設定',
};
