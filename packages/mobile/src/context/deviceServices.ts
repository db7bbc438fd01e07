// Everything that the app needs from the phone. src/native implements it, and
// the entry point hands it in.

import type { Coordinates, Language } from '@voiela/shared';
import type { ComponentType } from 'react';
import type { ColorScheme } from '../theme/theme';
import type {
  DateTimePickerProps,
  MapViewProps,
  PdfViewProps,
} from './deviceViews';

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** A file in the app's private directory. */
export interface StoredFile {
  /** Relative, because iOS moves the directory on an update. Ends in the file name. */
  path: string;
  mimeType: string;
}

export interface FileStorage {
  /** Creates missing directories, and replaces the file atomically. */
  writeFile: (path: string, bytes: Uint8Array) => Promise<void>;
  hasFile: (path: string) => Promise<boolean>;
  deleteFile: (path: string) => Promise<void>;
  deleteAllFiles: () => Promise<void>;
  appendToForm: (
    form: FormData,
    fieldName: string,
    file: StoredFile
  ) => Promise<void>;
}

/** Each resolves, and does not reject, when the user cancels. */
export interface FileActions {
  shareFile: (file: StoredFile) => Promise<void>;
  printFile: (file: StoredFile) => Promise<void>;
  /** Saves a copy where the user chooses. Resolves to false on cancel. */
  exportFile: (file: StoredFile) => Promise<boolean>;
}

export type AttachmentSource = 'camera' | 'photo_library' | 'document';

export interface PickedFile extends StoredFile {
  sizeBytes: number;
}

export interface PositionFix {
  position: Coordinates;
  /** The radius of uncertainty, including the drift since the fix was taken. */
  accuracyM: number;
}

export type PositionResult =
  | ({ status: 'available' } & PositionFix)
  | { status: 'denied' }
  | { status: 'unavailable' };

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export interface DeviceServices {
  storage: KeyValueStorage & { getAllKeys: () => Promise<string[]> };
  /** The keychain, for tokens and other secrets. */
  secureStorage: KeyValueStorage;
  files: FileStorage;
  fileActions: FileActions;
  /** Copies the picked photo or PDF into `files`. Resolves to null on cancel. */
  pickAttachment: (source: AttachmentSource) => Promise<PickedFile | null>;
  /** Never rejects. Without `canPrompt`, a permission not yet granted is `denied`. */
  getPosition: (options: { canPrompt: boolean }) => Promise<PositionResult>;
  /** Calls `listener` with the current state and each change. Returns the unsubscribe function. */
  subscribeToNetwork: (listener: (isOnline: boolean) => void) => () => void;
  /** Rejects if no installed app handles `url`. */
  openUrl: (url: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
  requestConfirmation: (options: ConfirmOptions) => Promise<boolean>;
  getSystemLanguage: () => Language;
  /** Themes the keyboard and system dialogs. Null follows the system. */
  setColorScheme: (colorScheme: ColorScheme | null) => void;
  reportError: (error: unknown) => void;
  MapView: ComponentType<MapViewProps>;
  PdfView: ComponentType<PdfViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

let deviceServices: DeviceServices | undefined;

export function setDevice(device: DeviceServices): void {
  deviceServices = device;
}

export function getDevice(): DeviceServices {
  if (!deviceServices)
    throw new Error('getDevice was called before setDevice.');
  return deviceServices;
}
