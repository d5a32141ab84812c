import type * as en from '@/i18n/en/structure';

export const structure: typeof en.structure = {};
