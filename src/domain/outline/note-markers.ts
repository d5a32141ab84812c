import { normalizeLine } from '@/domain/text';

import { measureIndent } from './nesting';

/** Among lines with the same indentation, a line is inside the preceding line of a lower rank, as "・" is in "●". */
export const RANK = { section: -1, plain: 0, number: 1, largeBullet: 1_000, bullet: Infinity } as const;

export interface NoteLine {
  lineNumber: number;
  indent: number;
  /** 1 to 6 for a Markdown heading, otherwise null. */
  headingLevel: number | null;
  /** A value of RANK. "1.1" is one rank above "1.". */
  rank: number;
  isChecked: boolean;
  title: string;
}

const HEADING = /^(#{1,6})(?:\s+|$)/;
const SECTION_MARK = /^[■◆▼]\s*/;
const BRACKETED_SECTION = /^[【＜]([^【】＜＞]+)[】＞]$/;
const LARGE_BULLET = /^[●◎○◇]/;
/** A symbol stays when it is part of the title, as in "-5°C", "*Urgent*" and "○○社". Word pastes "o" and a tab. */
const BULLET =
  /^(?:[•・･◦▪▫‣⁃◎◇\uF0A7\uF0B7]|●(?!●)|○(?!○)|[-*+–—－＊](?=\s|$)|-(?![\d.-])|\*(?!.*\*)|(?:o|§|[a-z][.)])(?=\t))\s*/;
const CHECKBOX = /^(?:[[［][ \u3000]?[\]］]|[☐□⬜][\uFE0E\uFE0F]?|([[［][xXｘＸ✓][\]］]|[☑☒✅✓✔]\uFE0F?))\s*/;
/** "1.", "1、", "1)", "(1)", "①" and "1.2.": the punctuation shows that the number is not part of the title. */
const PUNCTUATED_NUMBER =
  /^(?:[(（]?([\d０-９]{1,4}(?:[.．][\d０-９]{1,4})*)(?:[.．、](?![\d０-９])|[)）])|[\u2460-\u2473])\s*/;
/** "1", "1.2" and "1-2", which can also begin a title. Japanese text follows the number without a space. */
const BARE_NUMBER = /^([\d０-９]{1,4}(?:[.．\-－][\d０-９]{1,4})*)(?:\s+|(?=[\u3040-\u9FFF]))/;
const QUANTITY = /^\s*\d+ [a-z]/;
const NUMBER_SEPARATOR = /[.-]/;

/** Splits "1.2" or "１－２" into its parts. */
export function splitNumber(text: string): number[] {
  return text.normalize('NFKC').split(NUMBER_SEPARATOR).filter(Boolean).map(Number);
}

/** Returns the number that begins `line` as "1.2", or an empty string. */
function findNumber(pattern: RegExp, line: string): string {
  return splitNumber(pattern.exec(line.trim().replace(HEADING, ''))?.[1] ?? '').join('.');
}

/**
 * Returns the bare numbers that belong to the note's numbering. "1.2" needs "1.1" and a parent or sibling. "2" needs
 * "2.1", or a numbered neighbor and a title that does not begin in lower case. Any other bare number is part of its
 * title, as in "3 coats of paint" and "1.5 hours".
 */
export function findOutlineNumbers(lines: readonly string[]): ReadonlySet<string> {
  const allNumbers = new Set(lines.map((line) => findNumber(BARE_NUMBER, line) || findNumber(PUNCTUATED_NUMBER, line)));
  const outlineNumbers = new Set<string>();

  function isOutlineNumber(number: string, line: string): boolean {
    const prefix = number.split('.').slice(0, -1).join('.');
    if (prefix !== '')
      return allNumbers.has(`${prefix}.1`) && (allNumbers.has(prefix) || allNumbers.has(`${prefix}.2`));
    const hasNeighbor = outlineNumbers.has(`${Number(number) - 1}`) || allNumbers.has(`${Number(number) + 1}.1`);
    return allNumbers.has(`${number}.1`) || (hasNeighbor && !QUANTITY.test(line));
  }

  for (const line of lines) {
    const number = findNumber(BARE_NUMBER, line);
    if (number !== '' && isOutlineNumber(number, line)) outlineNumbers.add(number);
  }
  return outlineNumbers;
}

/** Separates the markers of a line from its title. `outlineNumbers` is the result of `findOutlineNumbers`. */
export function parseNoteLine(text: string, lineNumber: number, outlineNumbers: ReadonlySet<string>): NoteLine {
  let remainingText = text.trim();
  function consumePrefix(pattern: RegExp): RegExpExecArray | null {
    const match = pattern.exec(remainingText);
    remainingText = remainingText.slice(match?.[0].length ?? 0);
    return match;
  }

  const hasOutlineNumber = outlineNumbers.has(findNumber(BARE_NUMBER, text));
  const heading = consumePrefix(HEADING);
  const bullet = consumePrefix(BULLET);
  const sectionMark = consumePrefix(SECTION_MARK);
  const number = consumePrefix(hasOutlineNumber ? BARE_NUMBER : PUNCTUATED_NUMBER);
  const checkbox = consumePrefix(CHECKBOX);
  const bracketedTitle = BRACKETED_SECTION.exec(text.trim())?.[1];

  let rank: number = RANK.plain;
  if (bullet) rank = LARGE_BULLET.test(bullet[0]) ? RANK.largeBullet : RANK.bullet;
  // Apple Notes replaces the bullet of a checked item with a check mark, and keeps the tab after it.
  else if (checkbox?.[0].includes('\t')) rank = RANK.bullet;
  else if (sectionMark || bracketedTitle) rank = RANK.section;
  else if (number) rank = number[1] === undefined ? RANK.number : splitNumber(number[1]).length;

  return {
    lineNumber,
    indent: measureIndent(text),
    headingLevel: heading?.[1]?.length ?? null,
    rank,
    isChecked: checkbox?.[1] !== undefined,
    title: normalizeLine(bracketedTitle ?? remainingText),
  };
}

/** Returns the trimmed `line` without its leading bullet, punctuated number and checkbox. */
export function removeListMarker(line: string): string {
  return line.replace(BULLET, '').replace(PUNCTUATED_NUMBER, '').replace(CHECKBOX, '');
}
