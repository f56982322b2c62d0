import type { AppServices } from '@quadside/app/src/services/appServices';
import { parseISO } from 'date-fns/parseISO';
import { TextInput } from 'react-native';
import { createMemoryNotifier } from './memoryNotifier';
import { TestMapView } from './TestMapView';

/** A test picks a value by changing this input's text to a local ISO date or date-time. */
function TextDateTimePicker({ mode, onConfirm }) {
  return (
    <TextInput aria-label={`Pick a ${mode}`} onChangeText={(text) => onConfirm(parseISO(text))} />
  );
}

function createMemoryTokenStore() {
  let storedToken = null;
  return {
    readToken: async () => storedToken,
    writeToken: async (token) => void (storedToken = token),
    deleteToken: async () => void (storedToken = null),
  };
}

export function createTestServices(overrides: Partial<AppServices> = {}) {
  return {
    apiUrl: 'http://api.test',
    tokenStore: createMemoryTokenStore(),
    DateTimePicker: TextDateTimePicker,
    MapView: TestMapView,
    openSettings: jest.fn(),
    createJpegFormPart: jest.fn(),
    shareFile: jest.fn(),
    sharePdf: jest.fn(),
    notifier: createMemoryNotifier(),
    ...overrides,
  };
}
