import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ICON_SIZE, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/theme/metrics';

import { AppText } from './AppText';
import { BUTTON_CONTENT_COLORS, useButtonVariantStyles } from './button-variants';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const PILL_HEIGHT = 36;

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  icon?: IconName;
  /** If set, the chip is a radio button. */
  isSelected?: boolean;
}

/** A small pill inside a full-size touch target. */
export function Chip({ label, icon, isSelected, ...touchableProps }: ChipProps): ReactElement {
  const variantStyles = useButtonVariantStyles();
  const variant = isSelected ? 'primary' : 'secondary';
  const color = BUTTON_CONTENT_COLORS[variant];
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      style={styles.target}
      {...touchableProps}
    >
      <View style={[styles.pill, variantStyles[variant]]}>
        {icon && <Icon name={icon} size={ICON_SIZE.sm} color={color} />}
        <AppText variant="tab" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE, justifyContent: 'center', flexShrink: 1 },
  pill: {
    minHeight: PILL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + SPACING.xxs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
