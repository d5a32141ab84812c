import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useTheme } from '@/hooks/use-theme';
import { HomeScreen } from '@/screens/HomeScreen';
import { ProjectScreen } from '@/screens/ProjectScreen';

import type { RootStackParams } from './routes';

const Stack = createNativeStackNavigator<RootStackParams>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  title: 'Nidan',
  headerShown: false,
  // iOS 26 swipes back from anywhere by default, which competes with scrolling the chart and panning an image.
  fullScreenGestureEnabled: false,
};

export function RootNavigator(): ReactElement {
  const { colors, isDark } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.canvas },
  };
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Project" component={ProjectScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
