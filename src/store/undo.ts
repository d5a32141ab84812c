import { listOldItems } from '@/domain/change-set';
import type { Task } from '@/domain/schemas';
import type { Message } from '@/i18n/dictionaries';

import { type Commit, commitChanges, type Rule } from './commit-changes';
import type { ToastAction } from './state';
import type { StoreContext } from './store-context';

interface UndoToast {
  message: Message;
  /** Shown before Undo. */
  extraActions?: readonly ToastAction[];
}

/** Returns a rule that runs `rule`, unless the tasks have changed since `commit`. */
function createFollowUpRule(commit: Commit, rule: Rule): Rule {
  return (state, ruleContext) => (state.records.tasks === commit.records.tasks ? rule(state, ruleContext) : {});
}

/** Lists each task that `commits` changed, in its version before the first of them. */
function listOriginalTasks(commits: readonly Commit[]): Task[] {
  const oldTasks = commits.flatMap(({ previousRecords, changes }) =>
    listOldItems(previousRecords.tasks, changes.tasks),
  );
  // A Map keeps the last entry of an id.
  return [...new Map(oldTasks.reverse().map((task) => [task.id, task])).values()];
}

/**
 * Commits a rule that edits existing tasks, and shows a toast whose Undo commits their previous versions. A rule that
 * continues `precedingCommit` runs only if no task has changed since, and its Undo reverts both commits.
 */
export async function commitWithUndo(
  context: StoreContext,
  rule: Rule,
  createToast: (commit: Commit) => UndoToast,
  precedingCommit?: Commit,
): Promise<Commit | null> {
  const commit = await commitChanges(context, precedingCommit ? createFollowUpRule(precedingCommit, rule) : rule);
  if (!commit || commit.records.tasks === commit.previousRecords.tasks) return commit;

  const { message, extraActions = [] } = createToast(commit);
  const commits = precedingCommit ? [precedingCommit, commit] : [commit];
  const undoRule = createFollowUpRule(commit, () => ({ tasks: { put: listOriginalTasks(commits) } }));
  const undoAction: ToastAction = {
    label: (strings) => strings.common.undo,
    run: () => commitChanges(context, undoRule),
  };
  context.store.setState({ toast: { message, actions: [...extraActions, undoAction] } });
  return commit;
}
