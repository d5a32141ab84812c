import type { TaskStatus } from '@/domain/schemas';
import { foldText } from '@/domain/text';

export type ColumnRole = 'parent' | 'title' | 'subtask' | 'number' | 'level' | 'start' | 'end' | 'status' | 'memo';

const STATUS_WORDS: Record<TaskStatus, string> = {
  notStarted: 'not started, to do, open, planned, false, [ ], ☐, 未着手, 未対応, 未開始, 未完了, 未, 予定',
  inProgress: 'in progress, doing, started, ongoing, wip, 進行中, 作業中, 対応中, 実施中, 着手, 着手中, 着手済み',
  completed: 'completed, complete, done, finished, closed, true, [x], ✓, ✔, ✅, ☑, 完了, 完了済み, 済, 済み, 対応済み',
};

const COLUMN_NAMES: Record<ColumnRole, string> = {
  parent:
    'parent, parent task, parent title, main task, phase, category, group, section, stage, ' +
    '親, 親タスク, 親タスク名, 大項目, 大分類, 分類, フェーズ, 工程, カテゴリ, カテゴリー',
  title:
    'title, task, tasks, task name, task title, name, item, activity, ' +
    'タスク, タスク名, タイトル, 名前, 名称, 件名, 項目, 項目名, 中項目, 作業, 作業名, 作業項目, 作業内容',
  subtask:
    'subtask, subtasks, subtask name, subtask title, child task, サブタスク, サブタスク名, 子タスク, 小項目, 小分類',
  number: 'no, #, id, number, wbs, outline number, 番号, 項番, wbs番号',
  level: 'level, outline level, 階層, レベル',
  start:
    'start, start date, starts, begin, begin date, from, date, planned start, ' +
    '開始, 開始日, 開始予定, 開始予定日, 予定開始日, 着手日, 日付',
  end:
    'end, end date, ends, finish, finish date, due, due date, deadline, to, planned end, planned finish, ' +
    '終了, 終了日, 終了予定, 終了予定日, 予定終了日, 完了予定日, 完了日, 期限, 期日, 締切, 締め切り, 納期',
  status: 'status, state, progress, done, completed, ステータス, 状態, 状況, 進捗, 進捗状況, 完了',
  memo: 'memo, note, notes, comment, comments, remarks, description, メモ, 備考, コメント, 説明',
};

const PUNCTUATION = /[\s_.:*\-\uFE0F]/g;
const PARENTHESES = /\([^()]*\)/g;
const PERCENTAGE = /^(\d{1,3})(?:\.\d+)? ?%$/;
const NO_VALUE = /^(?:[-‐–—―ー−－:：]*|n\/a|tbd|未定|なし|未設定)$/i;

function toKeyword(text: string): string {
  return foldText(text).replace(PARENTHESES, '').replace(PUNCTUATION, '');
}

function createKeywordMap<Value extends string>(wordLists: Record<Value, string>): Map<string, Value> {
  const values = Object.keys(wordLists) as Value[];
  return new Map(values.flatMap((value) => wordLists[value].split(', ').map((word) => [toKeyword(word), value])));
}

const STATUSES_BY_KEYWORD = createKeywordMap(STATUS_WORDS);
const ROLES_BY_KEYWORD = createKeywordMap(COLUMN_NAMES);

function parsePercentage(cell: string): TaskStatus | undefined {
  const percent = Number(PERCENTAGE.exec(cell.normalize('NFKC'))?.[1]);
  if (percent === 0) return 'notStarted';
  if (percent === 100) return 'completed';
  return percent < 100 ? 'inProgress' : undefined;
}

/** Reads a status in either language and any letter case, a checkbox value or a percentage. */
export function parseStatusText(cell: string): TaskStatus | undefined {
  return STATUSES_BY_KEYWORD.get(toKeyword(cell)) ?? parsePercentage(cell);
}

export function parseColumnName(cell: string): ColumnRole | undefined {
  return ROLES_BY_KEYWORD.get(toKeyword(cell));
}

/** True for an empty cell, and for what people type in place of a date or status, such as "-" and "TBD". */
export function hasNoValue(cell: string): boolean {
  return NO_VALUE.test(cell);
}
