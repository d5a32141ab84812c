import type { TaskStatus } from './schemas';

const NEXT_STATUS: Record<TaskStatus, TaskStatus> = {
  notStarted: 'inProgress',
  inProgress: 'completed',
  completed: 'notStarted',
};

export interface Progress {
  completedCount: number;
  leafCount: number;
}

export function getNextStatus(status: TaskStatus): TaskStatus {
  return NEXT_STATUS[status];
}

export function deriveParentStatus(subtaskStatuses: readonly TaskStatus[]): TaskStatus {
  if (subtaskStatuses.every((status) => status === 'notStarted')) return 'notStarted';
  if (subtaskStatuses.every((status) => status === 'completed')) return 'completed';
  return 'inProgress';
}

/** Multiplies first: in floating point, 29 / 100 * 100 rounds down to 28. */
export function getProgressPercent({ completedCount, leafCount }: Progress): number {
  return leafCount === 0 ? 0 : Math.floor((completedCount * 100) / leafCount);
}
