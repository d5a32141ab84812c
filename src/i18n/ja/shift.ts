import type * as en from '@/i18n/en/shift';

export const shift: typeof en.shift = {};
