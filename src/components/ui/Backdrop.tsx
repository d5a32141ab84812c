import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useAndroidBack } from '@/hooks/use-android-back';
import { createThemedStyles } from '@/hooks/use-theme';

/** The second tap of a double tap on the opening button lands on the backdrop, and must not dismiss the overlay. */
const DOUBLE_TAP_INTERVAL_MS = 300;

interface BackdropProps {
  isDimmed: boolean;
  /** Called for a tap outside the overlay and for Android's back action. */
  onDismiss: () => void;
}

export function Backdrop({ isDimmed, onDismiss }: BackdropProps): ReactElement {
  const styles = useStyles();
  const [mountTime] = useState(() => Date.now());
  useAndroidBack(onDismiss);

  function handlePress(): void {
    if (Date.now() - mountTime >= DOUBLE_TAP_INTERVAL_MS) onDismiss();
  }

  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      testID="backdrop"
      onPress={handlePress}
      style={[StyleSheet.absoluteFill, isDimmed && styles.dimmed]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dimmed: { backgroundColor: colors.scrim },
}));
