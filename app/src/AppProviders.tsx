import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ConfirmProvider, ToastProvider } from './components/ui';
import { endSession } from './redux/sessionThunks';
import { type AppStore, createAppStore } from './redux/store';
import { setApiUrl } from './services/apiClient';
import { type AppServices, AppServicesContext } from './services/appServices';
import { createQueryClient } from './services/queryClient';
import { persistOptions } from './services/queryPersistence';
import { hasErrorCode } from './services/requestError';
import { createStyles } from './theme';

function createAppState({ apiUrl, tokenStore }: AppServices) {
  setApiUrl(apiUrl);
  const queryClient = createQueryClient((error) => {
    const isSignedIn = store.getState().session.token !== null;
    if (isSignedIn && hasErrorCode(error, 'unauthenticated'))
      void store.dispatch(endSession({ keepDrafts: true }));
    if (hasErrorCode(error, 'suspended'))
      void queryClient.invalidateQueries({ queryKey: ['account'], exact: true });
  });
  const store: AppStore = createAppStore({ tokenStore, queryClient });
  return { queryClient, store };
}

export function AppProviders({
  services,
  children,
}: {
  services: AppServices;
  children: ReactNode;
}) {
  const styles = useStyles();
  const [{ queryClient, store }] = useState(() => createAppState(services));
  return (
    <GestureHandlerRootView style={styles.root}>
      <AppServicesContext value={services}>
        <StoreProvider store={store}>
          <PersistQueryClientProvider
            client={queryClient}
            persistOptions={persistOptions}
            // The saved cache can predate the last write before the app closed.
            onSuccess={() => void queryClient.invalidateQueries()}
          >
            <SafeAreaProvider>
              <KeyboardProvider>
                <ToastProvider>
                  <ConfirmProvider>{children}</ConfirmProvider>
                </ToastProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </PersistQueryClientProvider>
        </StoreProvider>
      </AppServicesContext>
    </GestureHandlerRootView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.page },
}));
