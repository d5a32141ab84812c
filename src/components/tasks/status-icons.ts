import type { IconName } from '@/components/ui/Icon';
import type { TaskStatus } from '@/domain/schemas';

/** Each status has its own shape, so color is never the only signal. */
export const STATUS_ICONS: Record<TaskStatus, IconName> = {
  notStarted: 'radio-button-unchecked',
  inProgress: 'timelapse',
  completed: 'check-circle',
};
