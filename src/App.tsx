import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { AppStoreContext, DictionaryContext, useAppState, useServices } from '@/hooks/use-app-store';
import { ThemeContext } from '@/hooks/use-theme';
import { useTodayRefresh } from '@/hooks/use-today-refresh';
import { RootNavigator } from '@/navigation/RootNavigator';
import { CrashScreen } from '@/screens/CrashScreen';
import { LoadErrorScreen } from '@/screens/LoadErrorScreen';
import type { Services } from '@/services/services';
import { createAppStore } from '@/store/create-app-store';
import { DARK_THEME, LIGHT_THEME } from '@/theme/themes';

/** Renders nothing while the data loads, because the splash screen still covers the app. */
function LoadedApp(): ReactElement | null {
  const services = useServices();
  const loadStatus = useAppState((state) => state.loadStatus);
  useTodayRefresh();

  useEffect(() => {
    if (loadStatus !== 'loading') services.hideSplashScreen();
  }, [loadStatus, services]);

  if (loadStatus === 'loading') return null;
  if (loadStatus !== 'ready') return <LoadErrorScreen cause={loadStatus} />;
  return (
    <>
      <OverlayHost>
        <RootNavigator />
      </OverlayHost>
      <ToastHost />
    </>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  const [appStore] = useState(() => createAppStore(services));
  const dictionary = useStore(appStore.store, (state) => state.dictionary);
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;

  // The load starts outside the error boundary, so that its screen also gets the stored language.
  useEffect(() => {
    void appStore.actions.load();
    // Android can recreate the activity, and with it the store, while an import is running in the old one.
    return appStore.actions.unload;
  }, [appStore]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppStoreContext value={appStore}>
          <DictionaryContext value={dictionary}>
            <ThemeContext value={theme}>
              <StatusBar style="auto" />
              <ErrorBoundary Fallback={CrashScreen}>
                <LoadedApp />
              </ErrorBoundary>
            </ThemeContext>
          </DictionaryContext>
        </AppStoreContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
