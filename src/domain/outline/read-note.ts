import { DEFAULT_TASK_FIELDS } from '@/domain/task-rules';

import { parseColumnName } from './keywords';
import { assignDepths, MIN_INDENT_STEP } from './nesting';
import { findOutlineNumbers, type NoteLine, parseNoteLine, RANK } from './note-markers';
import type { Outline, OutlineEntry } from './outline-types';
import { createLineWarnings } from './warnings';

type NestedLine = NoteLine & { depth: number };

const HORIZONTAL_RULE = /^[-=*_~―─━ ]+$/;

/** One space is a level only if that is how the note usually indents. */
function getIndentStep(lines: readonly NoteLine[]): number {
  const minIndent = Math.min(...lines.map((line) => line.indent));
  const indentedLines = lines.filter((line) => line.indent > minIndent);
  const oneSpaceCount = indentedLines.filter((line) => line.indent === minIndent + 1).length;
  return oneSpaceCount > 1 && oneSpaceCount > indentedLines.length / 2 ? 1 : MIN_INDENT_STEP;
}

/** Headings decide first, then indentation, then the kind of marker. */
function nestLines(lines: readonly NoteLine[]): NestedLine[] {
  const indentStep = getIndentStep(lines);
  // In a numbered list, a line without a number is a sibling of the numbered lines and not a heading over them.
  const plainRank = lines[0]?.rank === RANK.number ? RANK.number : RANK.plain;
  const getRank = (line: NoteLine): number => (line.rank === RANK.plain ? plainRank : line.rank);
  return assignDepths(lines, (line, ancestor) => {
    if (line.headingLevel !== null || ancestor.headingLevel !== null) {
      return (line.headingLevel ?? Infinity) > (ancestor.headingLevel ?? Infinity);
    }
    const indentDifference = line.indent - ancestor.indent;
    return Math.abs(indentDifference) >= indentStep ? indentDifference > 0 : getRank(line) > getRank(ancestor);
  });
}

/** True if the first line names a single column, or names a note that has two levels without it. */
function startsWithCaption([firstLine, ...otherLines]: readonly NestedLine[]): boolean {
  const [secondLine] = otherLines;
  if (!firstLine || !secondLine || firstLine.rank > RANK.plain || firstLine.isChecked) return false;
  if (secondLine.depth === 0) return parseColumnName(firstLine.title) === 'title';
  const isSameKind =
    firstLine.headingLevel === null ? secondLine.indent === firstLine.indent : secondLine.headingLevel !== null;
  return isSameKind && otherLines.every((line) => line.depth > 0) && otherLines.some((line) => line.depth > 1);
}

function toEntry({ lineNumber, depth, title, isChecked }: NestedLine): OutlineEntry {
  return {
    lineNumber,
    depth,
    fields: { ...DEFAULT_TASK_FIELDS, title, status: isChecked ? 'completed' : 'notStarted' },
  };
}

/** Reads one task from each line that has a title. */
export function readNote(textLines: readonly string[]): Outline {
  const outlineNumbers = findOutlineNumbers(textLines);
  const lines = textLines
    .flatMap((text, index) => (text.trim() === '' ? [] : parseNoteLine(text, index + 1, outlineNumbers)))
    .filter((line) => line.title !== '');
  const ruleLines = lines.filter((line) => HORIZONTAL_RULE.test(line.title));
  const taskLines = lines.filter((line) => !HORIZONTAL_RULE.test(line.title));
  const captionLines = startsWithCaption(nestLines(taskLines)) ? taskLines.slice(0, 1) : [];
  return {
    entries: nestLines(taskLines.slice(captionLines.length)).map(toEntry),
    errors: [],
    warnings: createLineWarnings('ignoredLines', [...captionLines, ...ruleLines]),
  };
}
