import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/use-theme';
import { BORDER_WIDTH, CONTROL_ROW_HEIGHT, RADIUS, SPACING } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** Groups rows on the nested surface, with a divider between them. */
export function PropertyGroup({
  children,
  isInvalid = false,
}: {
  children: ReactNode;
  isInvalid?: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.group, isInvalid && styles.invalidGroup]}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={index > 0 && styles.divider}>
          {child}
        </View>
      ))}
    </View>
  );
}

interface PropertyRowProps {
  icon: IconName;
  label: string;
  value: string;
  /** Without it the row is read-only. */
  onPress?: () => void;
}

export function PropertyRow({ icon, label, value, onPress }: PropertyRowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      <Icon name={icon} />
      <AppText color="secondaryText">{label}</AppText>
      <AppText variant="strongBody" style={styles.value}>
        {value}
      </AppText>
    </>
  );
  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable aria-label={`${label}, ${value}`} onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-right" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { borderRadius: RADIUS.field, backgroundColor: colors.nested },
  invalidGroup: { borderWidth: BORDER_WIDTH.thick, borderColor: colors.danger },
  divider: { borderTopWidth: BORDER_WIDTH.thin, borderColor: colors.divider },
  row: {
    minHeight: CONTROL_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  value: { flex: 1, textAlign: 'right' },
}));
