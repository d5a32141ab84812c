import type { ReactElement, ReactNode, Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type View, type ViewStyle } from 'react-native';

import { DURATION, OPACITY } from '@/theme/metrics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  /** Replaces the default dimming. */
  pressedStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a button with a pressed and a disabled state. */
export function Touchable({ style, pressedStyle, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      delayLongPress={DURATION.longPress}
      style={({ pressed }) => [
        style,
        pressed && (pressedStyle ?? styles.pressed),
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});
