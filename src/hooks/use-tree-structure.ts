import { useState } from 'react';

import { hasSameStructure, type TaskTree } from '@/domain/task-tree';

/**
 * Returns the same tree until a task is added, removed or moved, so only its ids and order are current. A list that is
 * built from it does not render for an edit; each row subscribes to its own task instead.
 */
export function useTreeStructure(tree: TaskTree): TaskTree {
  const [structure, setStructure] = useState(tree);
  if (hasSameStructure(structure, tree)) return structure;
  setStructure(tree);
  return tree;
}
