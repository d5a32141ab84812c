import { memoizeByIdentity } from './collections';
import { type DayRange, type EpochDay, mergeRanges } from './dates';
import { deriveParentStatus, type Progress } from './status';
import type { TaskStatus } from './schemas';
import { countOverdueDays, listLeaves, type TaskTree } from './task-tree';

export interface ProjectSummary extends Progress {
  status: TaskStatus;
  range: DayRange | null;
  inProgressCount: number;
}

const getLeaves = memoizeByIdentity(listLeaves);

/** Cached per tree, so a change in one project recomputes only that project's summary. */
export const summarizeProject = memoizeByIdentity((tree: TaskTree): ProjectSummary => {
  const leaves = getLeaves(tree);
  return {
    status: deriveParentStatus(tree.map((parent) => parent.status)),
    range: mergeRanges(tree.map((parent) => parent.range)),
    leafCount: leaves.length,
    completedCount: leaves.filter((leaf) => leaf.status === 'completed').length,
    inProgressCount: leaves.filter((leaf) => leaf.status === 'inProgress').length,
  };
});

export function countOverdueTasks(tree: TaskTree, today: EpochDay): number {
  return getLeaves(tree).filter((leaf) => countOverdueDays(leaf, today) > 0).length;
}
