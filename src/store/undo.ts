import { listOldItems } from '@/domain/change-set';
import type { Message } from '@/i18n/dictionaries';

import { type Commit, commitChanges, type Rule } from './commit-changes';
import type { ToastAction } from './state';
import type { StoreContext } from './store-context';

/** A toast action that commits `rule`, unless the tasks have changed since `commit`. */
export function createFollowUpRule(commit: Commit, rule: Rule): Rule {
  return (state, ruleContext) => (state.records.tasks === commit.records.tasks ? rule(state, ruleContext) : {});
}

interface UndoToast {
  message: Message;
  /** Shown before Undo. */
  extraActions?: readonly ToastAction[];
}

/** Commits a rule that edits existing tasks, and shows a toast whose Undo commits their previous versions. */
export async function commitWithUndo(
  context: StoreContext,
  rule: Rule,
  createToast: (commit: Commit) => UndoToast,
): Promise<Commit | null> {
  const commit = await commitChanges(context, rule);
  if (!commit || commit.records.tasks === commit.previousRecords.tasks) return commit;

  const { message, extraActions = [] } = createToast(commit);
  const previousTasks = listOldItems(commit.previousRecords.tasks, commit.changes.tasks);
  const undoRule = createFollowUpRule(commit, () => ({ tasks: { put: previousTasks } }));
  const undoAction: ToastAction = {
    label: (strings) => strings.common.undo,
    run: () => commitChanges(context, undoRule),
  };
  context.store.setState({ toast: { message, actions: [...extraActions, undoAction] } });
  return commit;
}
