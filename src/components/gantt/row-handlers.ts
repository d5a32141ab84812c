import type { ItemRow } from '@/domain/gantt/rows';

import type { CommitDrag } from './use-bar-drag';

/** Rows are memoized, so each handler must keep its identity between renders. */
export interface RowHandlers {
  onOpenRow: (row: ItemRow) => void;
  /** Absent in a read-only chart. */
  onCommitDrag?: CommitDrag;
}
