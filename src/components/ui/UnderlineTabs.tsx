import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/hooks/use-theme';
import { BORDER_WIDTH, ICON_SIZE, SPACING, TOUCH_TARGET_SIZE } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface TabOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  testID?: string;
}

interface UnderlineTabsProps<Value> {
  options: readonly TabOption<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function UnderlineTabs<Value extends string>({
  options,
  selectedValue,
  onSelect,
  style,
}: UnderlineTabsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.tabs, style]}>
      {options.map(({ value, label, icon, testID }) => {
        const isSelected = value === selectedValue;
        const color = isSelected ? 'text' : 'secondaryText';
        return (
          <Touchable
            key={value}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            testID={testID}
            onPress={() => onSelect(value)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            {icon && <Icon name={icon} size={ICON_SIZE.sm} color={color} />}
            <AppText variant="tab" color={color} numberOfLines={1} style={styles.label}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tabs: { flexDirection: 'row', borderBottomWidth: BORDER_WIDTH.thin, borderColor: colors.border },
  tab: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + SPACING.xxs,
    paddingHorizontal: SPACING.md,
    marginBottom: -BORDER_WIDTH.thin,
    borderBottomWidth: BORDER_WIDTH.thick,
    borderColor: 'transparent',
  },
  selectedTab: { borderColor: colors.action },
  label: { flexShrink: 1 },
}));
