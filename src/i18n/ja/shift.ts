import type * as en from '@/i18n/en/shift';
import { formatNumber } from '@/i18n/numbers';

function formatOffset(dayCount: number): string {
  return `${formatNumber(Math.abs(dayCount))}日${dayCount < 0 ? '早めました' : '遅らせました'}`;
}

export const shift: typeof en.shift = {
  title: '日程をずらす',
  scope: '対象',
  scopes: { task: 'このタスク', taskAndLater: 'このタスク以降', project: 'プロジェクト全体' },
  direction: '方向',
  directions: { earlier: '前倒し', later: '後ろ倒し' },
  amount: 'ずらす期間',
  dayAmount: (count) => `${formatNumber(count)}日`,
  otherAmount: 'その他',
  unit: '単位',
  units: { days: '日', weeks: '週間' },
  countLabels: { days: '日数', weeks: '週数' },
  invalidCount: (maxCount) => `1から${formatNumber(maxCount)}までの整数を入力してください。`,
  includeCompleted: '完了したタスクも含める',
  taskCount: (count) => `${formatNumber(count)}件のタスクをずらします`,
  skippedCount: (count) => `完了した${formatNumber(count)}件はそのままです。`,
  taskDates: (range) => `このタスク：${range}`,
  projectEnd: (date) => `全体の終了日：${date}`,
  sameProjectEnd: (date) => `全体の終了日：${date}のまま`,
  onlyCompletedTasks: '対象はすべて完了しています。\n完了したタスクも含めてください。',
  apply: '適用',
  tasksShifted: (count, dayCount) => `${formatNumber(count)}件を${formatOffset(dayCount)}`,
  taskMoved: formatOffset,
  datesChanged: '変更しました',
  shiftLaterTasks: '後続もずらす',
};
