import type { TaskFields } from '@/domain/schemas';
import { DEFAULT_TASK_FIELDS } from '@/domain/task-rules';
import { foldText } from '@/domain/text';

import { assignDepths, measureIndent, MIN_INDENT_STEP } from './nesting';
import { splitNumber } from './note-markers';
import type { EntryGroup } from './outline-tasks';
import type { OutlineEntry } from './outline-types';
import { listTitleColumns, type SheetColumns } from './sheet-columns';
import { getCell, type SheetRow } from './sheet-rows';

export interface TaskRow extends SheetRow {
  /** One cell for each title column, from the outermost level. At least one is not empty. */
  titles: readonly string[];
  values: Omit<TaskFields, 'title'>;
}

interface TaskGroup extends EntryGroup {
  /** False while the parent has only been named beside its subtasks. */
  hasOwnRow: boolean;
}

/** With one title column, the level comes from a level column, from numbers such as "1.2", or from indentation. */
function nestSingleColumn(rows: readonly TaskRow[], columns: SheetColumns, titleColumn: number): OutlineEntry[] {
  const items = rows.map((row) => {
    const title = getCell(row, titleColumn);
    const rawTitle = row.rawCells[titleColumn] ?? '';
    const number = getCell(row, columns.number) || (title.split(/\s/)[0] ?? '');
    return {
      entry: { lineNumber: row.lineNumber, fields: { ...row.values, title } },
      level: Number(getCell(row, columns.level).normalize('NFKC')) || 0,
      number: splitNumber(number).join('.'),
      // Spaces on both sides are padding.
      indent: rawTitle === rawTitle.trimEnd() ? measureIndent(rawTitle) : 0,
    };
  });
  const nestedItems = assignDepths(items, (item, ancestor) => {
    if (item.level !== ancestor.level) return item.level > ancestor.level;
    const continuesNumber = /^\d/.test(item.number) && item.number.startsWith(`${ancestor.number}.`);
    return continuesNumber || item.indent - ancestor.indent >= MIN_INDENT_STEP;
  });
  return nestedItems.map(({ entry, depth }) => ({ ...entry, depth }));
}

/** True if the parent column refers to rows of the title column, so that an empty parent cell marks a parent task. */
function hasParentReferences(rows: readonly TaskRow[]): boolean {
  const parentTitles = new Set(rows.map((row) => row.titles[0]).filter(Boolean));
  const titlesWithoutParent = new Set(rows.filter((row) => row.titles[0] === '').map((row) => row.titles[1]));
  const referenceCount = [...parentTitles].filter((title) => titlesWithoutParent.has(title)).length;
  // In the other layouts the first row names a parent, and a subtask has a parent's title only by coincidence.
  return (
    referenceCount > 0 && (rows[0]?.titles[0] === '' || (referenceCount === parentTitles.size && referenceCount > 1))
  );
}

/** Returns an entry for each title in the row. The row's dates, status and memo belong to the innermost one. */
function listRowEntries({ lineNumber, titles, values }: TaskRow): OutlineEntry[] {
  const entries = titles.flatMap((title, depth) =>
    title === '' ? [] : { lineNumber, depth, fields: { ...DEFAULT_TASK_FIELDS, title } },
  );
  return entries.map((entry) =>
    entry === entries.at(-1) ? { ...entry, fields: { ...entry.fields, ...values } } : entry,
  );
}

/** With several title columns, an outer title is either repeated on each row or left empty after its first row. */
function nestTitleColumns(rows: readonly TaskRow[]): OutlineEntry[] {
  const groups: TaskGroup[] = [];
  const groupsByTitle = new Map<string, TaskGroup>();
  let group: TaskGroup | undefined;

  function openGroup(parent: OutlineEntry, isOwnRow: boolean): TaskGroup {
    const titleKey = foldText(parent.fields.title);
    const knownGroup = groupsByTitle.get(titleKey);
    if (knownGroup && !isOwnRow) return knownGroup;
    if (knownGroup && !knownGroup.hasOwnRow) return Object.assign(knownGroup, { parent, hasOwnRow: true });
    const newGroup = { parent, subtasks: [], hasOwnRow: isOwnRow };
    groups.push(newGroup);
    groupsByTitle.set(titleKey, newGroup);
    return newGroup;
  }

  for (const row of rows) {
    const entries = listRowEntries(row);
    for (const entry of entries) {
      const isOwnRow = entry === entries.at(-1);
      if (entry.depth === 0 || !group) {
        const openedGroup = openGroup({ ...entry, depth: 0 }, isOwnRow);
        // Rows above the first parent title are parents, and take no subtasks from later rows.
        group = entry.depth === 0 || !isOwnRow ? openedGroup : undefined;
      } else if (isOwnRow || !group.subtasks.some(({ fields }) => fields.title === entry.fields.title)) {
        group.subtasks.push(entry);
      }
    }
  }
  return groups.flatMap(({ parent, subtasks }) => [parent, ...subtasks]);
}

export function nestRows(rows: readonly TaskRow[], columns: SheetColumns): OutlineEntry[] {
  const [firstTitleColumn = 0, ...otherTitleColumns] = listTitleColumns(columns);
  if (otherTitleColumns.length === 0) return nestSingleColumn(rows, columns, firstTitleColumn);
  if (!hasParentReferences(rows)) return nestTitleColumns(rows);
  return nestTitleColumns(rows.map((row) => (row.titles[0] === '' ? { ...row, titles: row.titles.slice(1) } : row)));
}
