/** Text lengths are in Unicode code points. */
export const MAX_PROJECT_NAME_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 500;
export const MAX_TASK_TITLE_LENGTH = 120;
export const MAX_MEMO_LENGTH = 10_000;

export const MIN_DATE = '1900-01-01';
export const MAX_DATE = '2100-12-31';

export const MAX_ATTACHMENT_MEGABYTES = 25;
export const MAX_ATTACHMENT_BYTES = MAX_ATTACHMENT_MEGABYTES * 1024 * 1024;
export const MAX_ATTACHMENTS_PER_TASK = 20;

export const MAX_OUTLINE_LINE_COUNT = 2_000;
export const MAX_OUTLINE_LENGTH = 500_000;
