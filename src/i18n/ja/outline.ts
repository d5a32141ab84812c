import { MAX_MEMO_LENGTH, MAX_OUTLINE_LENGTH, MAX_OUTLINE_LINE_COUNT, MAX_TASK_TITLE_LENGTH } from '@/domain/limits';
import type { OutlineWarning } from '@/domain/outline/outline-types';
import { MAX_LISTED_SUBJECT_COUNT, type outline as englishOutline } from '@/i18n/en/outline';
import { formatNumber } from '@/i18n/numbers';

import { errors } from './common';

/** Returns "3行目" or "1行目、2行目ほか7行". A column name is quoted. */
function formatSubjects(unit: '行' | '列', subjects: OutlineWarning['subjects']): string {
  const names = subjects
    .slice(0, MAX_LISTED_SUBJECT_COUNT)
    .map((subject) => (typeof subject === 'string' ? `「${subject}」${unit}` : `${subject}${unit}目`));
  const otherCount = subjects.length - names.length;
  return names.join('、') + (otherCount > 0 ? `ほか${formatNumber(otherCount)}${unit}` : '');
}

export const outline: typeof englishOutline = {
  title: '貼り付けて一括追加',
  input: 'アウトライン',
  example: '設計\n　採寸する\n　レイアウトを描く\n施工\n　収納を取り付ける',
  preview: 'プレビュー',
  summary: (parentCount, subtaskCount) =>
    subtaskCount === 0
      ? `タスク${formatNumber(parentCount)}件`
      : `親タスク${formatNumber(parentCount)}件、サブタスク${formatNumber(subtaskCount)}件`,
  noteHelpTitle: 'メモアプリから',
  noteHelp: '1行が1つのタスクになります。字下げした行や「1.1」の行はサブタスクに、[x]を付けた行は完了になります。',
  sheetHelpTitle: '表計算ソフトから',
  sheetHelp:
    'タスク名（または親タスクとサブタスク）、開始日、終了日、ステータスの列をコピーします。見出し行はなくてもかまいません。',
  errorCount: (count) => `${formatNumber(count)}か所を修正してください`,
  chooseDate: '日付を選んでください',
  dateQuestion: (cell) => `「${cell}」はどの日付ですか？`,
  dateQuestionHelp: 'ほかの日付も同じように読み取ります。',
  resolvedRange: (range) => `全体：${range}`,
  captionFound: (lineNumber) => `${lineNumber}行目は表のタイトルのようです。`,
  includeCaption: 'タスクとして追加する',
  errorLocation: (lineNumber, value) => `${lineNumber}行目：${value}`,
  selectErrorHint: 'アウトラインの該当箇所を選択します',
  errors: {
    unreadableDate: '日付として読み取れません。2026/6/1の形式で入力してください。',
    ambiguousDate: '月と日の順序を判別できません。2026/6/1のように年から入力してください。',
    missingYear: '2026/6/1のように、4桁の年を付けてください。',
    impossibleDate: '存在しない日付です。',
    dateOutOfRange: errors.dateOutOfRange,
    endBeforeStart: '終了日が開始日より前です。\n年をまたぐ場合は年も入力してください。',
    unknownStatus: 'ステータスは未着手、進行中、完了のいずれかにしてください。',
    missingTitle: '日付はありますが、タスク名がありません。',
    titleTooLong: `タスク名は${formatNumber(MAX_TASK_TITLE_LENGTH)}文字以内にしてください。`,
    memoTooLong: `メモは${formatNumber(MAX_MEMO_LENGTH)}文字以内にしてください。`,
    unmatchedQuote: '引用符（"）が閉じていません。閉じるか削除してください。',
  },
  warnings: {
    ignoredLines: (lines) => `${formatSubjects('行', lines)}は追加しません。`,
    ignoredColumns: (columns) => `${formatSubjects('列', columns)}は取り込みません。`,
    startDatesOnly: ([column]) => `${column}列目は開始日として読み取ります。見出し行を付けると変更できます。`,
    endDatesOnly: ([column]) => `${column}列目は終了日として読み取ります。見出し行を付けると変更できます。`,
    wrongWeekdays: (lines) => `${formatSubjects('行', lines)}は日付と曜日が一致しません。`,
    flattenedLines: (lines) => `${formatSubjects('行', lines)}はサブタスクにします。`,
    datesInTitles: (lines) =>
      `${formatSubjects('行', lines)}の日付はタスク名に残ります。日付を設定するには、列を分けて貼り付けてください。`,
    derivedStatuses: (lines) => `親タスクのステータスはサブタスクに連動します（${formatSubjects('行', lines)}）。`,
  },
  limits: {
    length: `一度に貼り付けられるのは${formatNumber(MAX_OUTLINE_LENGTH)}文字までです。`,
    lineCount: `一度に貼り付けられるのは${formatNumber(MAX_OUTLINE_LINE_COUNT)}行までです。`,
  },
  subtaskLabel: (description) => `サブタスク、${description}`,
  submit: (count) => (count === 0 ? 'タスクを追加' : `${formatNumber(count)}件を追加`),
  added: (count) => `${formatNumber(count)}件のタスクを追加しました`,
};
