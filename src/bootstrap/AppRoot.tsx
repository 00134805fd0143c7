import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { CrashBoundary } from '@/components/feedback/CrashBoundary';
import { ToastHost } from '@/components/feedback/ToastHost';
import { selectAppearance } from '@/features/account/application/account.selectors';
import { LinkStrip } from '@/navigation/LinkStrip';
import { RootNavigator } from '@/navigation/RootNavigator';
import { LookProvider } from '@/theme/look';
import { fontAssets } from '@/theme/typography';

import { forwardDeviceEvents } from './deviceEvents';
import type { AppStore } from './store';
import { useAppSelector } from './store.hooks';

void SplashScreen.preventAutoHideAsync();

interface AppRootProps {
  store: AppStore;
  /** Settles once stored data has been read. */
  launching: Promise<void>;
}

/** Holds the splash screen until the first screen can be drawn whole. */
export function AppRoot({ store, launching }: AppRootProps): ReactElement {
  const [fontsLoaded, fontError] = useFonts(fontAssets);
  const [launched, setLaunched] = useState(false);
  const ready = launched && (fontsLoaded || fontError !== null);

  useEffect(() => {
    void launching.then(() => setLaunched(true));
    return forwardDeviceEvents(store.dispatch);
  }, [launching, store]);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return (
    <GestureHandlerRootView>
      <Provider store={store}>{ready && <Shell />}</Provider>
    </GestureHandlerRootView>
  );
}

function Shell(): ReactElement {
  return (
    <LookProvider appearance={useAppSelector(selectAppearance)}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <CrashBoundary>
          <LinkStrip>
            <RootNavigator />
          </LinkStrip>
        </CrashBoundary>
        <ToastHost />
      </SafeAreaProvider>
    </LookProvider>
  );
}
