// In-memory device services. Each function is a Jest mock that a test can override.

import type { DeviceServices } from '@voiela/mobile/src/context/deviceServices';
import { Pressable, View } from 'react-native';

function createMemoryStorage() {
  const entries = new Map<string, string>();
  return {
    entries,
    getItem: jest.fn(async key => entries.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void entries.set(key, value)),
    removeItem: jest.fn(async key => void entries.delete(key)),
    getAllKeys: jest.fn(async () => [...entries.keys()]),
  };
}

function createMemoryFiles() {
  const entries = new Map<string, Uint8Array>();
  return {
    entries,
    writeFile: jest.fn(async (path, bytes) => void entries.set(path, bytes)),
    hasFile: jest.fn(async path => entries.has(path)),
    deleteFile: jest.fn(async path => void entries.delete(path)),
    deleteAllFiles: jest.fn(async () => entries.clear()),
    appendToForm: jest.fn(async (form, fieldName, { path, mimeType }) => {
      const blob = new Blob([entries.get(path)], { type: mimeType });
      form.append(fieldName, blob, path.split('/').at(-1));
    }),
  };
}

function TestMapView({ markers, onMarkerPress, lines, onBoundsChange }) {
  return (
    <View testID="map" {...{ lines, onBoundsChange }}>
      {markers.map(({ id, accessibilityLabel }) => (
        <Pressable
          key={id}
          testID="marker"
          aria-label={accessibilityLabel}
          onPress={() => onMarkerPress?.(id)}
        />
      ))}
    </View>
  );
}

export function createTestDevice() {
  const networkListeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  const device = {
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    files: createMemoryFiles(),
    fileActions: {
      shareFile: jest.fn(async () => {}),
      printFile: jest.fn(async () => {}),
      exportFile: jest.fn(async () => true),
    },
    pickAttachment: jest.fn(async () => null),
    getPosition: jest.fn(async () => ({
      status: 'available',
      position: { lat: 45.764, lng: 4.8357 },
      accuracyM: 10,
    })),
    subscribeToNetwork(listener) {
      networkListeners.add(listener);
      listener(isOnline);
      return () => networkListeners.delete(listener);
    },
    openUrl: jest.fn(async () => {}),
    openSystemSettings: jest.fn(async () => {}),
    requestConfirmation: jest.fn(async () => true),
    getSystemLanguage: jest.fn(() => 'fr'),
    setColorScheme: jest.fn(),
    reportError: jest.fn(),
    MapView: TestMapView,
    PdfView: props => <View testID="pdf" {...props} />,
    DateTimePicker: props => <View testID="date-time-picker" {...props} />,
  } satisfies DeviceServices;

  function setOnline(value: boolean) {
    isOnline = value;
    for (const listener of networkListeners) listener(value);
  }
  return { ...device, setOnline };
}
