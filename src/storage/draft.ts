import { Mutex } from 'async-mutex';

import { type TaskDraft, taskDraftSchema } from '@/domain/schemas';
import type { KeyValueStore } from '@/services/key-value-store';

const DRAFT_KEY = 'draft';

/** Android runs each call in its own coroutine, so a deletion could otherwise overtake the write before it. */
const draftLock = new Mutex();

/** Null deletes the stored draft. A failure is only logged, because the edits are still in memory. */
export async function storeDraft(draftStore: KeyValueStore, draft: TaskDraft | null): Promise<void> {
  try {
    await draftLock.runExclusive(() =>
      draft ? draftStore.setMany({ [DRAFT_KEY]: JSON.stringify(draft) }) : draftStore.clear(),
    );
  } catch (error) {
    console.warn('Could not write the draft store:', error);
  }
}

/** Reads the stored draft and deletes it, so that it is restored once. */
export async function takeStoredDraft(draftStore: KeyValueStore): Promise<TaskDraft | null> {
  try {
    const { [DRAFT_KEY]: json } = await draftLock.runExclusive(() => draftStore.getMany([DRAFT_KEY]));
    if (!json) return null;
    await storeDraft(draftStore, null);
    return taskDraftSchema.parse(JSON.parse(json));
  } catch {
    // A parse error would quote the user's text.
    console.warn('Could not read the stored draft');
    return null;
  }
}
