import type { ChangeSet, RuleContext } from './change-set';
import { type DayRange, toEpochDay } from './dates';
import { MAX_TASK_TITLE_LENGTH } from './limits';
import { insertTaskAfter } from './move-task';
import { createProjectRecord } from './project-rules';
import { summarizeProject } from './project-summary';
import { getProject, getTaskNode, getTaskTree, type Records } from './records';
import type { Task } from './schemas';
import { shiftTaskDates } from './shift';
import { createTaskRecord } from './task-rules';
import type { TaskNode } from './task-tree';
import { countCharacters } from './text';

export interface ProjectCopyFields {
  name: string;
  /** The first day of the copy. Null keeps the original dates. */
  startDate: string | null;
}

type CopyTarget = Pick<Task, 'projectId' | 'parentId'> & { dayCount: number };

/** Appends `suffix`, and shortens `name` as far as needed to stay within `maxLength` code points. */
export function createCopyName(name: string, suffix: string, maxLength: number): string {
  const keptCharacters = [...name].slice(0, maxLength - countCharacters(suffix));
  return keptCharacters.join('').trimEnd() + suffix;
}

/** Returns the number of days by which every date moves so that a project with `range` starts on `startDate`. */
export function getCopyOffset(range: DayRange | null, startDate: string | null): number {
  return range && startDate ? toEpochDay(startDate) - range.startDay : 0;
}

/** Returns a Not Started copy of the task, followed by copies of its subtasks. */
function copyNode({ task, subtasks }: TaskNode, target: CopyTarget, context: RuleContext): [Task, ...Task[]] {
  const { projectId, parentId, dayCount } = target;
  const fields = { projectId, parentId, title: task.title, memo: task.memo, ...shiftTaskDates(task, dayCount) };
  const copy = createTaskRecord(fields, task.sortIndex, context);
  return [copy, ...subtasks.flatMap((subtask) => copyNode(subtask, { ...target, parentId: copy.id }, context))];
}

/** Inserts a copy after the task. The copy is the first task in the result. */
export function duplicateTask(records: Records, taskId: string, titleSuffix: string, context: RuleContext): Task[] {
  const node = getTaskNode(records, taskId);
  const { projectId, parentId, title } = node.task;
  const [copy, ...subtaskCopies] = copyNode(node, { projectId, parentId, dayCount: 0 }, context);
  const renamedCopy = { ...copy, title: createCopyName(title, titleSuffix, MAX_TASK_TITLE_LENGTH) };
  return [...insertTaskAfter(records, renamedCopy, node.task), ...subtaskCopies];
}

export function duplicateProject(
  records: Records,
  projectId: string,
  { name, startDate }: ProjectCopyFields,
  context: RuleContext,
): ChangeSet {
  const project = createProjectRecord({ name, description: getProject(records, projectId).description }, context);
  const tree = getTaskTree(records, projectId);
  const dayCount = getCopyOffset(summarizeProject(tree).range, startDate);
  const tasks = tree.flatMap((node) => copyNode(node, { projectId: project.id, parentId: null, dayCount }, context));
  return { projects: { put: [project] }, tasks: { put: tasks } };
}
