const SURROGATE_PAIRS = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const LINE_BREAKS_AND_TABS = /[\t\n\r\u2028\u2029]+/g;
const ZERO_WIDTH_SPACES = /[\u200B\uFEFF]/g;
const KATAKANA = /[\u30A1-\u30F6\u30FD\u30FE]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Counts Unicode code points, so "𠮷" is one character. */
export function countCharacters(text: string): number {
  return text.length - (text.match(SURROGATE_PAIRS)?.length ?? 0);
}

/** Converts a typed or pasted name to one trimmed line. `trim` also removes U+3000. */
export function normalizeLine(text: string): string {
  return text.replace(ZERO_WIDTH_SPACES, '').replace(LINE_BREAKS_AND_TABS, ' ').trim();
}

/** Removes differences of case, width and kana type, for comparisons. */
export function foldText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(KATAKANA, (character) => String.fromCharCode(character.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET));
}
