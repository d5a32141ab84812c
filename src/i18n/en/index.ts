import { agenda } from './agenda';
import { attachments } from './attachments';
import { common, errors, startup, statuses } from './common';
import { dates } from './dates';
import { gantt } from './gantt';
import { outline } from './outline';
import { projects } from './projects';
import { settings } from './settings';
import { shift } from './shift';
import { structure } from './structure';
import { tasks } from './tasks';

export const en = {
  agenda,
  attachments,
  common,
  dates,
  errors,
  gantt,
  outline,
  projects,
  settings,
  shift,
  startup,
  statuses,
  structure,
  tasks,
};
