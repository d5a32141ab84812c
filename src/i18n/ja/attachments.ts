import type * as en from '@/i18n/en/attachments';

export const attachments: typeof en.attachments = {};
