import { File, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import * as Print from 'expo-print';
import * as SecureStore from 'expo-secure-store';
import * as Sharing from 'expo-sharing';
import { getConfiguredApiUrl } from '../../config/apiUrl';
import type { AppServices, TextFile, TokenStore } from '../appServices';
import { GoogleMapView } from './GoogleMapView';
import { NativeDateTimePicker } from './NativeDateTimePicker';

const TOKEN_KEY = 'sessionToken';

const secureTokenStore: TokenStore = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};

async function createJpegFormPart(uri: string): Promise<Blob> {
  // React Native's FormData streams a file from this descriptor, which the DOM types do not model.
  return { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
}

async function shareFile({ fileName, mimeType, content }: TextFile): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content);
  await Sharing.shareAsync(file.uri, { mimeType });
}

async function sharePdf(html: string): Promise<void> {
  const { uri } = await Print.printToFileAsync({ html });
  await Sharing.shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

export const phoneServices: AppServices = {
  apiUrl: getConfiguredApiUrl(),
  tokenStore: secureTokenStore,
  DateTimePicker: NativeDateTimePicker,
  MapView: GoogleMapView,
  openSettings: () => Linking.openSettings(),
  createJpegFormPart,
  shareFile,
  sharePdf,
};
