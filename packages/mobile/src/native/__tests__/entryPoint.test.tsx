import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { getDevice } from '../../context/deviceServices';
import { getHostedPageUrl } from '../../services/transport';
import { createNativeDevice } from '../createNativeDevice';
import GoogleMapView from '../map/GoogleMapView';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('./support/asyncStorageMock')
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-community/geolocation', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener(listener: (state: object) => void) {
    listener({ isConnected: false });
    return jest.fn();
  },
}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('react-native-blob-util', () =>
  jest.requireActual('./support/blobUtilMock')
);
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () =>
  jest.requireActual('./support/keychainMock')
);
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock')
);
jest.mock('react-native-share', () => ({}));
jest.mock('../../services/transport', () => ({
  ...jest.requireActual('../../services/transport'),
  executeRequest: () => new Promise(() => undefined),
}));
jest.useFakeTimers();

// Outside the test, so that transforming the app does not count against its timeout.
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../../index.js');

test('index.js starts the app with the settings of the native build', async () => {
  const [[appName, getRoot]] = registerComponent.mock.calls;
  const Root = getRoot();

  render(<Root apiUrl="https://api.invalid" sentryDsn="" hasMapsKey />);

  expect(await screen.findByRole('button', { name: 'Menu' })).toBeOnTheScreen();
  expect(appName).toBe('Voiela');
  expect(getHostedPageUrl('/page', 'fr')).toBe(
    'https://api.invalid/page?lang=fr'
  );
  expect(getDevice().MapView).toBe(GoogleMapView);
});

test('a notice replaces the map without a Maps key', () => {
  const { MapView } = createNativeDevice({ sentryDsn: '', hasMapsKey: false });
  render(
    <MapView
      initialBounds={{ north: 1, south: 0, east: 1, west: 0 }}
      padding={{ top: 0, bottom: 0 }}
      colorScheme="light"
      markers={[]}
    />
  );
  expect(
    screen.getByText(/Carte indisponible|Map unavailable/)
  ).toBeOnTheScreen();
});
