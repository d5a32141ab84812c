import { useState } from 'react';

/** Returns every id that `currentIds` has held since `resetKey` changed, so a row does not vanish under the finger. */
export function useRetainedIds(currentIds: readonly string[], resetKey: unknown): ReadonlySet<string> {
  const [retained, setRetained] = useState(() => ({ resetKey, ids: new Set(currentIds) }));
  const isReset = retained.resetKey !== resetKey;
  if (!isReset && currentIds.every((id) => retained.ids.has(id))) return retained.ids;

  const ids = new Set(isReset ? currentIds : [...retained.ids, ...currentIds]);
  setRetained({ resetKey, ids });
  return ids;
}
