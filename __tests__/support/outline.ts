import { toEpochDay } from '@/domain/dates';
import { parseOutline } from '@/domain/outline/parse-outline';

/** Joins rows of cells as a spreadsheet copies them. */
export function toSheetText(...rows) {
  return rows.map((cells) => cells.join('\t')).join('\n');
}

/** Parses `text` on May 1, 2026. `date` answers the date question, whichever cell it is about. */
export function parseWithAnswer(text, date?) {
  const today = toEpochDay('2026-05-01');
  const outline = parseOutline(text, { dateChoice: { today, answer: null } });
  if (!date || !outline.dateQuestion) return outline;
  return parseOutline(text, { dateChoice: { today, answer: { cell: outline.dateQuestion.cell, date } } });
}

/** Lists the titles that `text` gives, with "> " before a subtask. */
export function parseTitles(text, options) {
  return parseOutline(text, options).entries.map(({ depth, fields }) =>
    depth > 0 ? `> ${fields.title}` : fields.title,
  );
}

/** Describes each task as its title, dates and status. */
export function parseTasks(text, options) {
  const titles = parseTitles(text, options);
  return parseOutline(text, options).entries.map(({ fields }, index) => [
    titles[index],
    fields.startDate,
    fields.endDate,
    fields.status,
  ]);
}
