import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useAndroidBack } from '@/hooks/use-android-back';
import { createThemedStyles } from '@/hooks/use-theme';

interface BackdropProps {
  isDimmed: boolean;
  /** Called for a tap outside the overlay and for Android's back action. */
  onDismiss: () => void;
}

export function Backdrop({ isDimmed, onDismiss }: BackdropProps): ReactElement {
  const styles = useStyles();
  useAndroidBack(onDismiss);
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      testID="backdrop"
      onPress={onDismiss}
      style={[StyleSheet.absoluteFill, isDimmed && styles.dimmed]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dimmed: { backgroundColor: colors.scrim },
}));
