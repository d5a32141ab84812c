import type { Language } from '@/domain/schemas';

import { en } from './en';
import { ja } from './ja';

export type Dictionary = typeof en;

/** Text that is translated when it is shown, so it follows a later language switch. */
export type Message = (strings: Dictionary) => string;

export const DICTIONARIES: Record<Language, Dictionary> = { en, ja };
