import { ATTACHMENT_SCENES } from './attachments';
import { GANTT_SCENES } from './gantt';
import { HOME_SCENES } from './home';
import { RESHAPE_SCENES } from './reshape';
import { SETTINGS_SCENES } from './settings';
import { TASK_SCENES } from './tasks';

/** Every screen and state by name. Each function reaches its state from a blank page in a tablet window. */
export const SCENES = {
  ...HOME_SCENES,
  ...TASK_SCENES,
  ...GANTT_SCENES,
  ...RESHAPE_SCENES,
  ...ATTACHMENT_SCENES,
  ...SETTINGS_SCENES,
};
