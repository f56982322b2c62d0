import type { AppServices, TextFile, TokenStore } from '@quadside/app/src/services/appServices';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createBrowserNotifier } from './browserNotifier';
import { LeafletMapView } from './map/LeafletMapView';

declare global {
  interface Window {
    /** Set by the journeys, which run one exported bundle against several servers. */
    QUADSIDE_API_URL?: string;
  }
}

const TOKEN_KEY = 'sessionToken';

const tokenStore: TokenStore = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

async function downloadFile({ fileName, mimeType, content }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
}

async function printHtml(html: string): Promise<void> {
  const printWindow = window.open(
    URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' })),
  );
  printWindow?.addEventListener('load', () => printWindow.print());
}

export const browserServices: AppServices = {
  apiUrl: window.QUADSIDE_API_URL ?? process.env.EXPO_PUBLIC_API_URL ?? '',
  tokenStore,
  DateTimePicker: BrowserDateTimePicker,
  MapView: LeafletMapView,
  openSettings: async () =>
    window.alert('Change permissions with the icon beside the address bar.'),
  createJpegFormPart: async (uri) => (await fetch(uri)).blob(),
  shareFile: downloadFile,
  sharePdf: printHtml,
  notifier: createBrowserNotifier(),
};
