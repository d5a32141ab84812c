import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/theme/metrics';

import { AppText } from './AppText';
import { BUTTON_CONTENT_COLORS, type ButtonVariant, useButtonVariantStyles } from './button-variants';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
}

export function Button({ label, icon, variant = 'secondary', style, ...touchableProps }: ButtonProps): ReactElement {
  const variantStyles = useButtonVariantStyles();
  const color = BUTTON_CONTENT_COLORS[variant];
  return (
    <Touchable aria-label={label} style={[styles.button, variantStyles[variant], style]} {...touchableProps}>
      {icon && <Icon name={icon} color={color} />}
      <AppText variant="strongBody" color={color} isScaleLimited style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg + SPACING.xxs,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
