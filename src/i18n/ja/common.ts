import type * as en from '@/i18n/en/common';
import { formatNumber } from '@/i18n/numbers';

export const common: typeof en.common = {
  add: '追加',
  back: '戻る',
  cancel: 'キャンセル',
  clear: 'クリア',
  close: '閉じる',
  delete: '削除',
  done: '決定',
  retry: '再試行',
  save: '保存',
  undo: '元に戻す',
  today: '今日',
  overdue: '期限超過',
  noDates: '日付未設定',
  joinDetails: (details) => details.filter(Boolean).join('、'),
  menuFor: (name) => `${name}のメニュー`,
  characterCount: (count, maxCount) => `${formatNumber(count)} / ${formatNumber(maxCount)}`,
  tooLong: (maxCount) => `${formatNumber(maxCount)}文字以内にしてください。`,
  unsavedTitle: '変更を保存しますか？',
  unsavedMessage: '保存しないと変更は失われます。',
  discard: '破棄',
  keepEditing: '編集を続ける',
};

export const statuses: typeof en.statuses = { notStarted: '未着手', inProgress: '進行中', completed: '完了' };

export const errors: typeof en.errors = {
  diskFull: 'ストレージの空き容量が足りません',
  writeFailed: '保存できませんでした。もう一度お試しください。',
  invalidChange: 'この変更はできないため、保存していません。',
  recordNotFound: 'この項目はすでに削除されています。',
  dateOutOfRange: '日付は1900年1月1日から2100年12月31日の範囲で指定してください。',
  endBeforeStart: '終了日は開始日以降の日付にしてください。',
};

export const startup: typeof en.startup = {
  readFailedTitle: 'データを開けませんでした',
  readFailedMessage: 'データは変更も削除もされていません。\nもう一度お試しください。',
  newerFormatTitle: 'Nidanを更新してください',
  newerFormatMessage: '新しいバージョンで保存されたデータです。\nデータはそのまま残っています。',
  crashTitle: '問題が発生しました',
  crashMessage: '保存済みのデータは\nこの端末に残っています。',
};
