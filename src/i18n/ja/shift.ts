import type * as en from '@/i18n/en/shift';
import { formatNumber } from '@/i18n/numbers';

function formatOffset(dayCount: number): string {
  return `${formatNumber(Math.abs(dayCount))}日${dayCount < 0 ? '前倒し' : '後ろ倒し'}`;
}

export const shift: typeof en.shift = {
  title: '日程をずらす',
  scope: '対象',
  scopes: { task: 'このタスク', taskAndLater: 'このタスク以降', project: 'プロジェクト全体' },
  direction: '方向',
  directions: { earlier: '前倒し', later: '後ろ倒し' },
  amount: 'ずらす期間',
  otherAmount: 'その他',
  unit: '単位',
  units: { days: '日', weeks: '週間' },
  countLabels: { days: '日数', weeks: '週数' },
  invalidCount: (maxCount) => `1から${formatNumber(maxCount)}までの整数を入力してください。`,
  includeCompleted: '完了したタスクも含める',
  taskCount: (count) => `${formatNumber(count)}件のタスクをずらします`,
  skippedCount: (count) => `完了した${formatNumber(count)}件はそのままです。`,
  projectEnd: (date) => `変更後の終了日：${date}`,
  sameProjectEnd: (date) => `プロジェクトの終了日は${date}のままです。`,
  onlyCompletedTasks: '対象はすべて完了しています。ずらすには、「完了したタスクも含める」をオンにしてください。',
  apply: '適用',
  tasksShifted: (count, dayCount) => `${formatNumber(count)}件を${formatOffset(dayCount)}にしました`,
  taskMoved: formatOffset,
  datesChanged: '変更しました',
  shiftLaterTasks: '後続もずらす',
};
