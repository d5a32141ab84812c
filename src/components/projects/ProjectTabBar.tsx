import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { useDictionary } from '@/hooks/use-app-store';
import { useIsKeyboardVisible } from '@/hooks/use-keyboard';
import { createThemedStyles } from '@/hooks/use-theme';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { ProjectTabParams } from '@/navigation/routes';
import { BORDER_WIDTH, ICON_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { BOTTOM_BAR_HEIGHT, RAIL_WIDTH } from '@/theme/window-layout';

interface Tab {
  name: keyof ProjectTabParams;
  label: string;
  icon: IconName;
  testID: string;
}

/** A rail at the left with the back button, or a bottom bar in a compact window. */
export function ProjectTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const strings = useDictionary();
  const styles = useStyles();
  const { isCompact, isShort } = useWindowLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const tabs: Tab[] = [
    { name: 'List', label: strings.projects.listTab, icon: 'format-list-bulleted', testID: 'tab-list' },
    { name: 'Gantt', label: strings.projects.ganttTab, icon: 'view-timeline', testID: 'tab-gantt' },
  ];

  const tabButtons = tabs.map(({ name, label, icon, testID }) => {
    const isSelected = state.routes[state.index]?.name === name;
    return (
      <Touchable
        key={name}
        role="tab"
        aria-label={label}
        aria-selected={isSelected}
        testID={testID}
        onPress={() => navigation.navigate(name)}
        style={[styles.tab, isCompact ? styles.barTab : isSelected && styles.selectedRailTab]}
      >
        <Icon name={icon} size={ICON_SIZE.lg} color={isSelected ? 'accent' : 'secondaryText'} />
        <AppText variant="micro" color={isSelected ? 'text' : 'secondaryText'} numberOfLines={1}>
          {label}
        </AppText>
      </Touchable>
    );
  });

  if (isCompact) {
    return isKeyboardVisible ? null : (
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {tabButtons}
      </View>
    );
  }
  const railInsets = {
    width: RAIL_WIDTH + insets.left,
    paddingLeft: insets.left,
    paddingTop: insets.top + (isShort ? SPACING.xs : SPACING.xxl),
  };
  return (
    <View style={[styles.rail, railInsets]}>
      <IconButton icon="arrow-back" label={strings.common.back} onPress={() => navigation.getParent()?.goBack()} />
      <View role="tablist" style={styles.railTabs}>
        {tabButtons}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: BORDER_WIDTH.thin,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  rail: { alignItems: 'center', gap: SPACING.xl, backgroundColor: colors.translucent },
  railTabs: { alignSelf: 'stretch', gap: SPACING.sm, paddingHorizontal: SPACING.sm },
  tab: {
    height: BOTTOM_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    borderRadius: RADIUS.field,
  },
  barTab: { flex: 1 },
  selectedRailTab: { backgroundColor: colors.fill },
}));
