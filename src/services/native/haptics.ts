import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticFeedback, Services } from '@/services/services';

const FEEDBACK_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const nativeHaptics: Services['haptics'] = {
  play: (feedback) => void FEEDBACK_PLAYERS[feedback](),
};
