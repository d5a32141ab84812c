import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FloatingAddButton } from '@/components/projects/FloatingAddButton';
import { ProjectTabBar } from '@/components/projects/ProjectTabBar';
import { useBottomSafeInset } from '@/hooks/use-keyboard';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { ProjectGanttScreen } from '@/screens/ProjectGanttScreen';
import { ProjectListScreen } from '@/screens/ProjectListScreen';

import type { ProjectTabParams } from './routes';

const Tabs = createBottomTabNavigator<ProjectTabParams>();

/** Applies the insets that the tab bar does not cover. */
function TabFrame({ children }: { children: ReactNode }): ReactElement {
  const { isCompact } = useWindowLayout();
  const { top, left } = useSafeAreaInsets();
  const bottom = useBottomSafeInset();
  return (
    <View style={[styles.frame, { paddingTop: top }, isCompact ? { paddingLeft: left } : { paddingBottom: bottom }]}>
      {children}
      {isCompact && <FloatingAddButton />}
    </View>
  );
}

const renderTabBar = (props: BottomTabBarProps): ReactElement => <ProjectTabBar {...props} />;
const renderTabFrame = ({ children }: { children: ReactNode }): ReactElement => <TabFrame>{children}</TabFrame>;

export function ProjectTabs({ initialTab }: { initialTab: keyof ProjectTabParams }): ReactElement {
  const { isCompact } = useWindowLayout();
  return (
    <Tabs.Navigator
      initialRouteName={initialTab}
      backBehavior="none"
      tabBar={renderTabBar}
      screenLayout={renderTabFrame}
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
  scene: { backgroundColor: 'transparent' },
});
