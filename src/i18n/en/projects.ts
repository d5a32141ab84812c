import type { Progress } from '@/domain/status';
import { formatCount, formatNumber } from '@/i18n/numbers';

const NO_TASKS = 'No tasks';

export const projects = {
  title: 'Projects',
  counterLabel: (count: number): string => (count === 1 ? 'Project' : 'Projects'),
  newProject: 'New project',
  editProject: 'Edit project',
  rename: 'Rename',
  deleteProject: 'Delete project',
  otherLanguage: 'JA',
  switchLanguage: 'JA, switch to Japanese',
  settings: 'Settings',
  emptyTitle: 'No projects yet',
  emptyMessage: 'Break a goal into tasks and schedule them.',
  createProject: 'Create project',
  name: 'Name',
  namePlaceholder: 'For example, Kitchen renovation',
  nameRequired: 'Enter a name.',
  description: 'Description (optional)',
  noTasks: NO_TASKS,
  progressCount: ({ completedCount, leafCount }: Progress): string =>
    leafCount === 0 ? NO_TASKS : `${formatNumber(completedCount)} of ${formatNumber(leafCount)} completed`,
  overdueCount: (count: number) => `${formatNumber(count)} overdue`,
  progress: 'Progress',
  deleteTitle: (name: string) => `Delete “${name}”?`,
  deleteMessage: 'All of its tasks and attachments will also be deleted. This cannot be undone.',
  skippedNotice: (count: number) => `${formatCount(count, 'damaged item')} could not be opened. Nothing was deleted.`,
  listTab: 'List',
  ganttTab: 'Gantt',
  menu: 'Project menu',
  expandAll: 'Expand all',
  collapseAll: 'Collapse all',
};
