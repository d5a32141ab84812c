import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useDictionary } from '@/hooks/use-app-store';
import { createThemedStyles } from '@/hooks/use-theme';
import type { ColorName } from '@/theme/colors';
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

export interface PropertySuffix {
  text: string;
  color: ColorName;
}

interface PropertyRowProps {
  icon: IconName;
  label: string;
  value: string;
  /** Short text after the value. */
  suffix?: PropertySuffix;
  /** Without it the row is read-only. */
  onPress?: () => void;
}

export function PropertyRow({ icon, label, value, suffix, onPress }: PropertyRowProps): ReactElement {
  const strings = useDictionary();
  const styles = useStyles();
  const content = (
    <>
      <Icon name={icon} />
      <View style={styles.texts}>
        <AppText color="secondaryText" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="strongBody">
          {value}
          {suffix && <AppText color={suffix.color}>{` ${suffix.text}`}</AppText>}
        </AppText>
      </View>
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
    <Touchable
      aria-label={strings.common.joinDetails([label, suffix ? `${value} ${suffix.text}` : value])}
      onPress={onPress}
      style={styles.row}
    >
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
  // With a large system font, the value moves under its label.
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, paddingVertical: SPACING.xs },
  label: { flexGrow: 1 },
}));
