import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { type NativeViews, NativeViewsContext } from '@/components/NativeViewsContext';
import { NoticeToast } from '@/features/app-shell/NoticeToast';
import { useForegroundTasks } from '@/features/app-shell/useForegroundTasks';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ServicesContext } from '@/services/ServicesContext';
import type { Services } from '@/services/services';
import { useAppSelector } from '@/state/hooks';
import { loadStore } from '@/state/persistence/loadStore';
import { selectIsNightVision } from '@/state/settings';
import type { AppStore } from '@/state/store';
import { defaultTheme, nightVisionTheme, ThemeContext } from '@/theme/ThemeContext';
import { fontAssets } from '@/theme/fonts';

interface AppProps {
  services: Services;
  nativeViews: NativeViews;
}

export function App({ services, nativeViews }: AppProps) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [store, setStore] = useState<AppStore | null>(null);

  useEffect(() => {
    void loadStore(services).then(setStore);
  }, [services]);

  // The splash screen stays until the first view appears.
  if (!store || (!areFontsLoaded && !fontError)) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <NativeViewsContext value={nativeViews}>
            <StoreProvider store={store}>
              <ThemedApp />
            </StoreProvider>
          </NativeViewsContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function ThemedApp() {
  const isNightVision = useAppSelector(selectIsNightVision);
  useForegroundTasks();
  return (
    <ThemeContext value={isNightVision ? nightVisionTheme : defaultTheme}>
      <StatusBar style="light" />
      <ErrorBoundary title="Ovalis ran into a problem">
        <RootNavigator />
        <NoticeToast />
      </ErrorBoundary>
    </ThemeContext>
  );
}
