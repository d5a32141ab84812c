import { MAX_ATTACHMENT_MEGABYTES, MAX_ATTACHMENTS_PER_TASK } from '@/domain/limits';
import type * as en from '@/i18n/en/attachments';

function describeFile(fileName: string | null): string {
  return fileName === null ? '選択したファイル' : `「${fileName}」`;
}

export const attachments: typeof en.attachments = {
  heading: '添付ファイル',
  count: (count) => `${count} / ${MAX_ATTACHMENTS_PER_TASK}件`,
  emptyHint: `画像やPDFを添付できます（各${MAX_ATTACHMENT_MEGABYTES}MBまで）`,
  addImage: '画像を追加',
  addPdf: 'PDFを追加',
  tileLabel: {
    image: (fileName) => `画像、${fileName}`,
    pdf: (fileName) => `PDF、${fileName}`,
  },
  preparing: '準備中…',
  progress: (fileNumber, totalCount) => `${totalCount}件中${fileNumber}件目を追加中…`,
  importInProgress: 'ほかのファイルを追加中です。少し待ってからお試しください。',

  refusalTitles: {
    tooLarge: 'サイズが大きすぎます',
    tooLargeAsJpeg: 'サイズが大きすぎます',
    tooMany: '添付の上限を超えます',
    unsupportedType: '非対応の形式です',
    empty: 'ファイルが空です',
    unreadable: '読み込めませんでした',
    diskFull: '空き容量が足りません',
  },
  refusalMessages: {
    tooLarge: (fileName) => `${describeFile(fileName)}は${MAX_ATTACHMENT_MEGABYTES}MBを超えています。`,
    tooLargeAsJpeg: (fileName) =>
      `${describeFile(fileName)}はJPEGに変換すると${MAX_ATTACHMENT_MEGABYTES}MBを超えます。`,
    tooMany: (fileName) =>
      fileName === null
        ? `このタスクにはすでに${MAX_ATTACHMENTS_PER_TASK}件添付されています。追加するには、いずれかを削除してください。`
        : `「${fileName}」を追加すると、上限の${MAX_ATTACHMENTS_PER_TASK}件を超えます。`,
    unsupportedType: (fileName) =>
      `${describeFile(fileName)}は添付できません。JPEG、PNG、HEIC、PDFのいずれかを選んでください。`,
    empty: (fileName) => `${describeFile(fileName)}にはデータがありません。`,
    unreadable: (fileName) =>
      `${describeFile(fileName)}は破損しているか、この端末にダウンロードされていない可能性があります。`,
    diskFull: (fileName) => `${describeFile(fileName)}を保存できません。\n空き容量を増やしてください。`,
  },
  nothingAdded: 'ファイルは追加されていません。',
  acknowledge: 'OK',

  accessDeniedTitle: '写真へのアクセス許可',
  accessDeniedMessage:
    '画像を添付するには、設定でNidanに写真へのアクセスを許可してください。コピーするのは選んだ写真だけで、端末の外には送信しません。',
  accessLimited: '写真へのアクセスが制限されています。選択した写真のみ添付できます。',
  openSettings: '設定を開く',

  remove: '削除',
  removeAttachment: '添付ファイルを削除',
  removeTitle: '添付を削除しますか？',
  removeMessage: (fileName) => `「${fileName}」をこのタスクから削除します。この操作は元に戻せません。`,

  loading: '読み込み中…',
  previousImage: '前の画像',
  nextImage: '次の画像',
  imagePosition: (imageNumber, imageCount) => `${imageNumber} / ${imageCount}`,
  pagePosition: (pageNumber, pageCount) => `${pageNumber} / ${pageCount}ページ`,
  failureTitles: {
    missing: 'ファイルが見つかりません',
    locked: 'このPDFはロックされています',
    damaged: 'このファイルは開けません',
  },
  failureMessages: {
    missing: 'この端末にファイルが残っていません。\n削除してから添付し直してください。',
    locked: 'パスワードで保護されています。\n保護のないPDFを添付し直してください。',
    damaged: '破損している可能性があります。\n削除してから添付し直してください。',
  },
};
