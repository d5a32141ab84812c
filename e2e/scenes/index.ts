import { HOME_SCENES } from './home';
import { TASK_SCENES } from './tasks';

/** Every screen and state by name. Each function reaches its state from a blank page in a tablet window. */
export const SCENES = { ...HOME_SCENES, ...TASK_SCENES };
