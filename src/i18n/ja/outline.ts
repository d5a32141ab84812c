import type * as en from '@/i18n/en/outline';

export const outline: typeof en.outline = { title: 'アウトラインを貼り付け' };
