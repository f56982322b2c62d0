import { type ComponentType, createContext } from 'react';
import { useRequiredContext } from '../hooks/useRequiredContext';
import type { MapViewProps } from './mapView';
import type { Notifier } from './notifier';

export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

/** The picker is open while it is mounted. Its dates are in the device's time zone. */
export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time';
  initialValue: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
}

export interface TextFile {
  fileName: string;
  mimeType: string;
  content: string;
}

/** The dependencies that differ between entry points: production, development and tests. */
export interface AppServices {
  apiUrl: string;
  tokenStore: TokenStore;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  MapView: ComponentType<MapViewProps>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Returns the `FormData` value that uploads the local JPEG file at `uri`. */
  createJpegFormPart(uri: string): Promise<Blob>;
  /** Opens the share sheet for a text file. */
  shareFile(file: TextFile): Promise<void>;
  /** Renders an HTML document to a PDF and opens the share sheet for it. */
  sharePdf(html: string): Promise<void>;
  notifier?: Notifier;
}

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  return useRequiredContext(AppServicesContext, 'AppServicesContext');
}
