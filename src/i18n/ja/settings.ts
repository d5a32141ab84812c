import type * as en from '@/i18n/en/settings';
import { formatNumber } from '@/i18n/numbers';

export const settings: typeof en.settings = {
  title: '設定',
  language: '言語',
  calendar: 'カレンダー',
  showJapaneseHolidays: '日本の祝日を表示',
  holidaysHint: 'ガントチャートや日付に表示します。',
  storage: 'ストレージ',
  attachments: '添付ファイル',
  fileCount: (count) => `${formatNumber(count)}件`,
  deleteAllData: 'すべてのデータを削除',
  deleteAllTitle: 'すべてのデータを削除',
  deleteAllMessage: 'すべてのプロジェクト、タスク、添付ファイルをこの端末から削除します。\nこの操作は元に戻せません。',
  confirmationWord: '削除',
  confirmationLabel: (word) => `確認のため「${word}」と入力してください`,
  allDataDeleted: 'すべてのデータを削除しました',
  privacy: 'プライバシー',
  privacyStatement: 'データはすべてこの端末にのみ保存されます。',
  privacyDetails:
    'Nidanは情報を収集せず、通信も行いません。クラウドには保存されないため、アプリを削除するとデータも消去されます。',
  version: (version) => `Nidan バージョン ${version}`,
};
