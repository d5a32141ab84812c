import type { OutlineError } from './outline-types';

export interface TextRange {
  start: number;
  end: number;
}

const LINE_BREAKS = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/g;
/** Zero-width spaces, direction marks, the byte order mark and control characters other than whitespace. */
const INVISIBLE_CHARACTERS = /[\u0000-\u0008\u000E-\u001F\u200B\u200E\u200F\u2060\uFEFF]/g;
const NO_BREAK_SPACES = /[\u00A0\u202F]/g;
const CODE_FENCES = /^```\w*$/gm;

/** Splits `text` into lines without invisible characters. Empty lines stay, so that line numbers match the text. */
export function splitLines(text: string): string[] {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(NO_BREAK_SPACES, ' ')
    .replace(CODE_FENCES, '')
    .split(LINE_BREAKS);
}

/** Returns the UTF-16 offsets in `text` of the error's value, or the start of its line if the value is not found there. */
export function findErrorRange(text: string, { lineNumber, value }: OutlineError): TextRange {
  const lineBreaks = [...text.matchAll(LINE_BREAKS)];
  const previousBreak = lineBreaks[lineNumber - 2];
  const lineStart = previousBreak ? previousBreak.index + previousBreak[0].length : 0;
  const valueIndex = text.slice(lineStart, lineBreaks[lineNumber - 1]?.index).indexOf(value);
  if (valueIndex === -1) return { start: lineStart, end: lineStart };
  return { start: lineStart + valueIndex, end: lineStart + valueIndex + value.length };
}
