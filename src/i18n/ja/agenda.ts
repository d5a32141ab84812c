import type * as en from '@/i18n/en/agenda';

export const agenda: typeof en.agenda = {};
