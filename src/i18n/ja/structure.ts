import type * as en from '@/i18n/en/structure';

export const structure: typeof en.structure = {
  moveToParent: '別の親タスクへ移動',
  makeParent: '親タスクにする',
  makeSubtask: 'サブタスクにする…',
  chooseParent: '親タスクを選択',
  searchParents: '親タスクを検索',
  noMatchingParents: '該当する親タスクはありません。\nキーワードを変えてお試しください。',
  movedToParent: '移動しました',
  madeParent: '親タスクにしました',
  duplicateTask: '複製',
  copySuffix: 'のコピー',
  taskDuplicated: '複製しました',
  taskDuplicatedWithoutAttachments: '添付ファイルを除いて複製しました',
  duplicateProject: 'プロジェクトを複製',
  newStartDate: '新しい開始日',
  sameDates: '元の日程のまま',
  copyRange: (range) => `複製後の期間：${range}`,
  duplicateProjectNote: 'タスクとメモをコピーし、ステータスはすべて未着手に戻します。添付ファイルはコピーされません。',
  confirmDuplicate: '複製',
};
