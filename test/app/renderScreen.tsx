import { AppProviders } from '@quadside/app/src/AppProviders';
import { AccountContext } from '@quadside/app/src/hooks/useAccount';
import { SocketContext } from '@quadside/app/src/services/socket';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, renderAsync } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';
import { buildAccount } from './builders';
import { createTestServices } from './testServices';

const Stack = createNativeStackNavigator();

/** A connected socket whose `emitWithAck` is a Jest mock. */
export function createTestSocket() {
  const socket = Object.assign(new EventEmitter(), {
    connected: true,
    emitWithAck: jest.fn(),
    timeout: () => socket,
  });
  return socket;
}

/**
 * Renders one screen inside the app's providers. Stub its requests first, with
 * `jest.spyOn(someApi, 'someEndpoint')`. `navigationActions` records attempts to leave the screen.
 */
export async function renderScreen(
  Component,
  {
    params = undefined,
    account = buildAccount(),
    services = createTestServices(),
    socket = createTestSocket(),
  } = {},
) {
  const navigationActions = [];
  await renderAsync(
    <AppProviders services={services}>
      <AccountContext value={account}>
        <SocketContext value={socket}>
          <NavigationContainer
            onUnhandledAction={({ type, payload }) => navigationActions.push({ type, ...payload })}
          >
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="ScreenUnderTest" component={Component} initialParams={params} />
            </Stack.Navigator>
          </NavigationContainer>
        </SocketContext>
      </AccountContext>
    </AppProviders>,
  );
  const emitServerEvent = (name, payload) => act(async () => void socket.emit(name, payload));
  return { account, services, socket, navigationActions, emitServerEvent };
}
