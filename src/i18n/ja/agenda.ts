import type * as en from '@/i18n/en/agenda';

export const agenda: typeof en.agenda = {
  tab: '予定',
  timelineTab: 'タイムライン',
  sections: { overdue: '期限超過', today: '今日', upcoming: '今後7日間' },
  endsOnHoliday: '(祝)',
  emptyTitle: '今後7日間の予定はありません',
  emptyMessage: '日付が近づいたタスクを、\n全プロジェクトから集めて表示します。',
};
