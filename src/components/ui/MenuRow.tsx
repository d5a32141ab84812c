import type { ReactElement } from 'react';

import { createThemedStyles } from '@/hooks/use-theme';
import { CONTROL_ROW_HEIGHT, RADIUS, SPACING } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
  isSelected?: boolean;
}

export function MenuRow({ item, onClose }: { item: MenuItem; onClose: () => void }): ReactElement {
  const styles = useStyles();

  function handlePress(): void {
    onClose();
    item.onPress();
  }

  return (
    <Touchable
      role="menuitem"
      aria-label={item.label}
      accessibilityState={{ selected: item.isSelected }}
      onPress={handlePress}
      style={styles.row}
      pressedStyle={styles.pressedRow}
    >
      <Icon name={item.icon} color={item.isDestructive ? 'danger' : 'secondaryText'} />
      <AppText color={item.isDestructive ? 'danger' : 'text'} style={styles.label}>
        {item.label}
      </AppText>
      {item.isSelected && <Icon name="check" color="accent" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: CONTROL_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.field,
  },
  pressedRow: { backgroundColor: colors.fillPressed },
  label: { flex: 1 },
}));
