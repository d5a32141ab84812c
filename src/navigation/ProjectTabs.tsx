import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FloatingAddButton } from '@/components/projects/FloatingAddButton';
import { ProjectTabBar } from '@/components/projects/ProjectTabBar';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { ProjectGanttScreen } from '@/screens/ProjectGanttScreen';
import { ProjectListScreen } from '@/screens/ProjectListScreen';

import type { ProjectTabParams } from './routes';

const Tabs = createBottomTabNavigator<ProjectTabParams>();

/** Applies the top and left insets that the tab bar does not cover. Tabs are transparent, so the inactive one is hidden. */
function TabFrame({ routeKey, children }: { routeKey: string; children: ReactNode }): ReactElement {
  const { isCompact } = useWindowLayout();
  const { top, left } = useSafeAreaInsets();
  const isActive = useNavigationState((state) => state.routes[state.index]?.key === routeKey);
  const insets = { paddingTop: top, paddingLeft: isCompact ? left : 0 };
  return (
    <View style={[styles.frame, insets, !isActive && styles.inactive]}>
      {children}
      {isCompact && <FloatingAddButton />}
    </View>
  );
}

const renderTabBar = (props: BottomTabBarProps): ReactElement => <ProjectTabBar {...props} />;

export function ProjectTabs({ initialTab }: { initialTab: keyof ProjectTabParams }): ReactElement {
  const { isCompact } = useWindowLayout();
  return (
    <Tabs.Navigator
      initialRouteName={initialTab}
      backBehavior="none"
      tabBar={renderTabBar}
      screenLayout={({ route, children }) => <TabFrame routeKey={route.key}>{children}</TabFrame>}
      screenOptions={{
        title: 'Nidan',
        headerShown: false,
        tabBarPosition: isCompact ? 'bottom' : 'left',
        sceneStyle: styles.scene,
      }}
    >
      <Tabs.Screen name="List" component={ProjectListScreen} />
      <Tabs.Screen name="Gantt" component={ProjectGanttScreen} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  inactive: { opacity: 0 },
  scene: { backgroundColor: 'transparent' },
});
