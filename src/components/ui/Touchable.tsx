import type { ReactElement, ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

import { DURATION, OPACITY } from '@/theme/metrics';

/** VoiceOver would not announce a view with one of these roles as a control. */
const ROLES_WITHOUT_IOS_TRAIT: Role[] = ['tab', 'menuitem'];

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  /** Replaces the default dimming. */
  pressedStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a button with a pressed and a disabled state. */
export function Touchable({ role = 'button', style, pressedStyle, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable
      role={Platform.OS === 'ios' && ROLES_WITHOUT_IOS_TRAIT.includes(role) ? 'button' : role}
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
