import { compareStrings, memoizeByIdentity } from './collections';
import { DAYS_PER_WEEK, type DayRange, type EpochDay } from './dates';
import type { Records } from './records';
import { listLeaves, type TaskNode, type TaskTree } from './task-tree';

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
function createAgendaItem(node: TaskNode, { startDay, endDay }: DayRange, today: EpochDay): AgendaItem | null {
  if (node.task.endDate !== null && endDay < today) return { node, section: 'overdue', sortDay: endDay };
  if (startDay <= today) return { node, section: 'today', sortDay: endDay };
  return startDay <= today + DAYS_PER_WEEK ? { node, section: 'upcoming', sortDay: startDay } : null;
}

const getItemsByDay = memoizeByIdentity((_tree: TaskTree) => new Map<EpochDay, AgendaItem[]>());

/** Cached per tree and day, so a change in one project recomputes only that project's items. */
function listProjectItems(tree: TaskTree, today: EpochDay): AgendaItem[] {
  const itemsByDay = getItemsByDay(tree);
  const items =
    itemsByDay.get(today) ??
    listLeaves(tree).flatMap((leaf) => (leaf.range && createAgendaItem(leaf, leaf.range, today)) ?? []);
  itemsByDay.set(today, items);
  return items;
}

/** Lists the leaf tasks of all projects whose dates fall in a section, Completed ones included. */
export function listAgendaItems(trees: Records['treesByProjectId'], today: EpochDay): AgendaItem[] {
  return [...trees.values()].flatMap((tree) => listProjectItems(tree, today));
}

export function isUnfinished({ node }: AgendaItem): boolean {
  return node.status !== 'completed';
}

export function countUnfinishedItems(items: readonly AgendaItem[]): AgendaCounts {
  const counts: AgendaCounts = { overdue: 0, today: 0, upcoming: 0 };
  for (const item of items) if (isUnfinished(item)) counts[item.section] += 1;
  return counts;
}

/** Orders by date, then by project. The sort is stable, so tasks of one project keep their set order. */
export function sortAgendaItems(items: readonly AgendaItem[]): AgendaItem[] {
  return [...items].sort(
    (left, right) =>
      left.sortDay - right.sortDay || compareStrings(left.node.task.projectId, right.node.task.projectId),
  );
}
