import { parseOutline } from '@/domain/outline/parse-outline';

/** Joins rows of cells as a spreadsheet copies them. */
export function toSheetText(...rows) {
  return rows.map((cells) => cells.join('\t')).join('\n');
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
