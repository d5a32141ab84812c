import { compareStrings, memoizeByIdentityAndKey, sumBy } from './collections';
import { DAYS_PER_WEEK, type EpochDay } from './dates';
import { countDaysPastEnd, isUnfinished, listLeaves, type TaskNode, type TaskTree } from './task-tree';

export const AGENDA_SECTIONS = ['overdue', 'today', 'upcoming'] as const;

export type AgendaSection = (typeof AGENDA_SECTIONS)[number];
type AgendaCounts = Record<AgendaSection, number>;

export interface AgendaItem {
  node: TaskNode;
  section: AgendaSection;
  /** The date that orders the item within its section. */
  sortDay: EpochDay;
}

/** Ignores the status, so that a task keeps its position when it is completed. */
function createAgendaItem(node: TaskNode, today: EpochDay): AgendaItem | null {
  if (!node.range) return null;
  const { startDay, endDay } = node.range;
  if (countDaysPastEnd(node, today) > 0) return { node, section: 'overdue', sortDay: endDay };
  if (startDay <= today) return { node, section: 'today', sortDay: endDay };
  return startDay <= today + DAYS_PER_WEEK ? { node, section: 'upcoming', sortDay: startDay } : null;
}

const listParentItems = memoizeByIdentityAndKey((parent: TaskNode, today: EpochDay) =>
  listLeaves([parent]).flatMap((leaf) => createAgendaItem(leaf, today) ?? []),
);

const countParentLeaves = memoizeByIdentityAndKey((parent: TaskNode, today: EpochDay) => {
  const counts: AgendaCounts = { overdue: 0, today: 0, upcoming: 0 };
  for (const { node, section } of listParentItems(parent, today)) if (isUnfinished(node)) counts[section] += 1;
  return counts;
});

function sumCounts(allCounts: readonly AgendaCounts[]): AgendaCounts {
  return {
    overdue: sumBy(allCounts, (counts) => counts.overdue),
    today: sumBy(allCounts, (counts) => counts.today),
    upcoming: sumBy(allCounts, (counts) => counts.upcoming),
  };
}

const countProjectLeaves = memoizeByIdentityAndKey((tree: TaskTree, today: EpochDay) =>
  sumCounts(tree.map((parent) => countParentLeaves(parent, today))),
);

/** Counts the unfinished leaf tasks of `trees` by section. A change recounts only the subtasks of one parent. */
export function countAgendaTasks(trees: Iterable<TaskTree>, today: EpochDay): AgendaCounts {
  return sumCounts([...trees].map((tree) => countProjectLeaves(tree, today)));
}

export function countOverdueTasks(tree: TaskTree, today: EpochDay): number {
  return countProjectLeaves(tree, today).overdue;
}

/** Lists the leaf tasks whose dates fall in a section, Completed ones included. */
export function listAgendaItems(trees: Iterable<TaskTree>, today: EpochDay): AgendaItem[] {
  return [...trees].flat().flatMap((parent) => listParentItems(parent, today));
}

/** Orders by date, then by project. The sort is stable, so tasks of one project keep their set order. */
export function sortAgendaItems(items: readonly AgendaItem[]): AgendaItem[] {
  return [...items].sort(
    (left, right) =>
      left.sortDay - right.sortDay || compareStrings(left.node.task.projectId, right.node.task.projectId),
  );
}
