import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { ICON_SIZE, RADIUS, TOUCH_TARGET_SIZE } from '@/theme/metrics';

import { BUTTON_CONTENT_COLORS, type ButtonVariant, useButtonVariantStyles } from './button-variants';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  variant?: ButtonVariant;
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const variantStyles = useButtonVariantStyles();
  return (
    <Touchable aria-label={label} style={[styles.button, variantStyles[variant], style]} {...touchableProps}>
      <Icon name={icon} size={ICON_SIZE.lg} color={color ?? BUTTON_CONTENT_COLORS[variant]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
