import Ionicons from '@expo/vector-icons/Ionicons';
import { useIsRestoring } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { AppProviders } from './AppProviders';
import { CrashBoundary } from './components/CrashBoundary';
import { AppNavigator } from './navigation/AppNavigator';
import { useStoreDispatch, useStoreSelector } from './redux/hooks';
import { restoreSession } from './redux/sessionThunks';
import type { AppServices } from './services/appServices';
import { subscribeToDeviceEvents } from './services/deviceEvents';
import { fontAssets } from './theme';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: AppServices }) {
  return (
    <AppProviders services={services}>
      <CrashBoundary>
        <Startup />
      </CrashBoundary>
    </AppProviders>
  );
}

/** Keeps the splash screen visible until the fonts, the session and the saved cache have loaded. */
function Startup() {
  const dispatch = useStoreDispatch();
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  const isRestoringCache = useIsRestoring();
  const isRestoringSession = useStoreSelector((state) => state.session.isRestoring);
  const isReady =
    (areFontsLoaded || fontError !== null) && !isRestoringCache && !isRestoringSession;

  useEffect(() => {
    void dispatch(restoreSession());
    return subscribeToDeviceEvents();
  }, [dispatch]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady ? <AppNavigator /> : null;
}
