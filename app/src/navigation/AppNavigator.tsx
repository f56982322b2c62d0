import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useMemo } from 'react';
import { ActivityIndicator } from 'react-native';
import { Column, QueryFallback } from '../components/ui';
import { AccountContext, accountQueryOptions } from '../hooks/useAccount';
import { useSocketConnection } from '../hooks/useSocketConnection';
import { useStoreSelector } from '../redux/hooks';
import { SocketContext } from '../services/socket';
import { useTheme } from '../theme';
import { profileSetupScreens, visitorScreens } from './areas/account';
import { suspendedScreens } from './areas/safety';
import { MemberNavigator } from './MemberNavigator';
import { ScreenStack } from './ScreenStack';

/** Renders the navigator for the session state: visitor, profile setup, suspended or member. */
export function AppNavigator() {
  const token = useStoreSelector((state) => state.session.token);
  if (token) return <SignedInNavigator key={token} token={token} />;
  return (
    <ThemedContainer>
      <ScreenStack screens={visitorScreens} />
    </ThemedContainer>
  );
}

function SignedInNavigator({ token }: { token: string }) {
  const { colors } = useTheme();
  const socket = useSocketConnection(token);
  const accountQuery = useQuery(accountQueryOptions);
  const account = accountQuery.data;

  if (!account) {
    return (
      <Column grow justify="center">
        <QueryFallback
          query={accountQuery}
          skeleton={<ActivityIndicator aria-label="Loading" color={colors.brand} />}
        />
      </Column>
    );
  }

  let navigator = <MemberNavigator key="member" />;
  if (!account.hasProfile)
    navigator = <ScreenStack key="profileSetup" screens={profileSetupScreens} />;
  if (account.suspended) navigator = <ScreenStack key="suspended" screens={suspendedScreens} />;

  return (
    <AccountContext value={account}>
      <SocketContext value={socket}>
        {/* The key discards the navigation history when the navigator changes. */}
        <ThemedContainer key={navigator.key}>{navigator}</ThemedContainer>
      </SocketContext>
    </AccountContext>
  );
}

function ThemedContainer({ children }: { children: ReactNode }) {
  const { colors, isDark } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [colors, isDark],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      {children}
    </NavigationContainer>
  );
}
