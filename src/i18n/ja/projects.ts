import type * as en from '@/i18n/en/projects';
import { formatNumber } from '@/i18n/numbers';

const NO_TASKS = 'タスクなし';

export const projects: typeof en.projects = {
  title: 'プロジェクト',
  counterLabel: () => 'プロジェクト',
  newProject: '新規プロジェクト',
  editProject: 'プロジェクトを編集',
  rename: '名前と説明を編集',
  deleteProject: 'プロジェクトを削除',
  otherLanguage: 'EN',
  switchLanguage: 'EN、英語に切り替える',
  settings: '設定',
  emptyTitle: 'プロジェクトはまだありません',
  emptyMessage: 'やることをタスクに分けて、\nガントチャートで見渡しましょう。',
  createProject: 'プロジェクトを作成',
  name: 'プロジェクト名',
  namePlaceholder: '例：キッチンのリフォーム',
  nameRequired: 'プロジェクト名を入力してください。',
  description: '説明（任意）',
  noTasks: NO_TASKS,
  progressCount: ({ completedCount, leafCount }) =>
    leafCount === 0 ? NO_TASKS : `${formatNumber(leafCount)}件中${formatNumber(completedCount)}件完了`,
  overdueCount: (count) => `期限超過${formatNumber(count)}件`,
  progress: '進捗',
  deleteTitle: (name) => `「${name}」を削除`,
  deleteMessage: 'タスクと添付ファイルも削除されます。\nこの操作は元に戻せません。',
  skippedNotice: (count) => `破損した${formatNumber(count)}件のデータを開けませんでした。データは削除されていません。`,
  listTab: 'リスト',
  ganttTab: 'ガント',
  menu: 'プロジェクトのメニュー',
  expandAll: 'すべて展開',
  collapseAll: 'すべて折りたたむ',
};
