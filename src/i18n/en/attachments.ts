import { MAX_ATTACHMENT_MEGABYTES, MAX_ATTACHMENTS_PER_TASK } from '@/domain/limits';

/** `fileName` is null if the picker failed before it returned a file. */
function describeFile(fileName: string | null): string {
  return fileName === null ? 'The selection' : `“${fileName}”`;
}

export const attachments = {
  heading: 'Attachments',
  count: (count: number) => `${count} of ${MAX_ATTACHMENTS_PER_TASK}`,
  emptyHint: `Photos and PDFs, up to ${MAX_ATTACHMENT_MEGABYTES} MB each.`,
  addImage: 'Add image',
  addPdf: 'Add PDF',
  tileLabel: {
    image: (fileName: string) => `Image, ${fileName}`,
    pdf: (fileName: string) => `PDF, ${fileName}`,
  },
  preparing: 'Preparing…',
  progress: (fileNumber: number, totalCount: number) => `Adding ${fileNumber} of ${totalCount}…`,
  importInProgress: 'Other files are still being added. Try again in a moment.',

  refusalTitles: {
    tooLarge: 'File too large',
    tooLargeAsJpeg: 'File too large',
    tooMany: 'Too many attachments',
    unsupportedType: 'Unsupported file type',
    empty: 'Empty file',
    unreadable: 'File could not be read',
    diskFull: 'Not enough storage space',
  },
  refusalMessages: {
    tooLarge: (fileName: string | null) => `${describeFile(fileName)} is larger than ${MAX_ATTACHMENT_MEGABYTES} MB.`,
    tooLargeAsJpeg: (fileName: string | null) =>
      `${describeFile(fileName)} is larger than ${MAX_ATTACHMENT_MEGABYTES} MB once it is converted to JPEG.`,
    tooMany: (fileName: string | null) =>
      fileName === null
        ? `This task already has ${MAX_ATTACHMENTS_PER_TASK} attachments. Remove one to add another.`
        : `“${fileName}” would take this task over its limit of ${MAX_ATTACHMENTS_PER_TASK} attachments.`,
    unsupportedType: (fileName: string | null) => `${describeFile(fileName)} is not a JPEG, PNG, HEIC or PDF file.`,
    empty: (fileName: string | null) => `${describeFile(fileName)} is empty.`,
    unreadable: (fileName: string | null) =>
      `${describeFile(fileName)} could not be read. It may be damaged, or not downloaded to this device yet.`,
    diskFull: (fileName: string | null) =>
      `${describeFile(fileName)} does not fit on this device. Free up some space and try again.`,
  },
  nothingAdded: 'Nothing was added.',
  acknowledge: 'OK',

  accessDeniedTitle: 'Allow access to your photos',
  accessDeniedMessage:
    'To attach an image, allow Nidan to access your photos in Settings. Only the photos you choose are copied, and they stay on this device.',
  accessLimited: 'Photo access is limited. Nidan receives only the photos you choose.',
  openSettings: 'Open Settings',

  remove: 'Remove',
  removeAttachment: 'Remove attachment',
  removeTitle: 'Remove this attachment?',
  removeMessage: (fileName: string) => `“${fileName}” will be removed from this task. This cannot be undone.`,

  loading: 'Opening…',
  previousImage: 'Previous image',
  nextImage: 'Next image',
  imagePosition: (imageNumber: number, imageCount: number) => `${imageNumber} of ${imageCount}`,
  pagePosition: (pageNumber: number, pageCount: number) => `Page ${pageNumber} of ${pageCount}`,
  failureTitles: {
    missing: 'File not found',
    locked: 'This PDF is locked',
    damaged: 'This file cannot be opened',
  },
  failureMessages: {
    missing: 'The file is no longer on this device. Remove it from the task, then attach it again if you need it.',
    locked: 'It is protected by a password. Attach a copy without a password to read it here.',
    damaged: 'It seems to be damaged. Remove it, then attach the original again.',
  },
};
