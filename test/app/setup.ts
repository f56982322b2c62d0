import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

// Native modules are replaced with the mocks that their libraries publish.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 180, height: 100 }),
}));
jest.mock('expo-font', () => ({ isLoaded: () => true, useFonts: () => [true, null] }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto/build/Crypto.types'),
    randomUUID: crypto.randomUUID,
    getRandomBytes: (byteCount) => Uint8Array.from(crypto.randomBytes(byteCount)),
    getRandomValues: (array) => crypto.randomFillSync(array),
    digestStringAsync: async (algorithm, text, options) =>
      crypto
        .createHash(algorithm)
        .update(text)
        .digest(options?.encoding ?? 'hex'),
  };
});

// React's development build captures a stack for each element, and Jest raises the depth to 100.
Error.stackTraceLimit = 10;
configure({ asyncUtilTimeout: 15_000 });
notifyManager.setNotifyFunction((notify) => void act(notify));
// react-query's garbage collection timers would otherwise keep the Jest worker alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(async () => {
  // FlashList sets state in an animation frame. Worklets replaces this global when it is imported.
  globalThis.requestAnimationFrame = (callback) =>
    setTimeout(() => act(() => void callback(Date.now())), 0);
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});
