import type * as en from '@/i18n/en/gantt';

export const gantt: typeof en.gantt = {};
