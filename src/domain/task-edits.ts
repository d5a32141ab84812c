import type { TaskFields } from './schemas';
import { normalizeLine } from './text';

export type TaskEdits = Partial<TaskFields>;

function filterEdits(edits: TaskEdits, isKept: (field: keyof TaskFields) => boolean): TaskEdits {
  return Object.fromEntries(Object.entries(edits).filter(([field]) => isKept(field as keyof TaskFields)));
}

/** Returns the normalized edits that differ from the stored `task`. */
export function getEffectiveEdits(task: TaskFields, edits: TaskEdits): TaskEdits {
  const normalizedEdits = edits.title === undefined ? edits : { ...edits, title: normalizeLine(edits.title) };
  return filterEdits(normalizedEdits, (field) => normalizedEdits[field] !== task[field]);
}

/** Drops the edits that a later change by a badge or on the chart replaces. The two dates count as one value. */
export function dropSupersededEdits(edits: TaskEdits, oldTask: TaskFields, newTask: TaskFields): TaskEdits {
  const hasNewDates = oldTask.startDate !== newTask.startDate || oldTask.endDate !== newTask.endDate;
  return filterEdits(edits, (field) =>
    field === 'startDate' || field === 'endDate' ? !hasNewDates : oldTask[field] === newTask[field],
  );
}
