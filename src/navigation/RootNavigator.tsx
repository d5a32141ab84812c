import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useTheme } from '@/hooks/use-theme';
import { HomeScreen } from '@/screens/HomeScreen';
import { ImageViewerScreen } from '@/screens/ImageViewerScreen';
import { PdfViewerScreen } from '@/screens/PdfViewerScreen';
import { ProjectScreen } from '@/screens/ProjectScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';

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
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="ImageViewer" component={ImageViewerScreen} />
        <Stack.Screen name="PdfViewer" component={PdfViewerScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
