import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  request,
  requestLocationAccuracy,
  requestMultiple,
} from 'react-native-permissions';
import { getLocationAccess } from '../locationAccess';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock')
);

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.mocked(checkLocationAccuracy).mockResolvedValue('reduced');
});

test.each(['ios', 'android'] as const)(
  'does not prompt on %s without canPrompt',
  async platform => {
    jest.replaceProperty(Platform, 'OS', platform);
    await getLocationAccess(false);
    for (const showPrompt of [
      request,
      requestMultiple,
      requestLocationAccuracy,
    ])
      expect(showPrompt).not.toHaveBeenCalled();
  }
);

test('an iOS permission that was never requested is denied', async () => {
  jest.mocked(check).mockResolvedValueOnce('denied');
  expect(await getLocationAccess(false)).toBe('denied');
});

test('upgrades reduced accuracy on iOS', async () => {
  jest.mocked(requestLocationAccuracy).mockResolvedValueOnce('full');
  expect(await getLocationAccess(true)).toBe('precise');
});

test('stays approximate when the iOS upgrade fails', async () => {
  jest
    .mocked(requestLocationAccuracy)
    .mockRejectedValueOnce(new Error('promptDeclined'));
  expect(await getLocationAccess(true)).toBe('approximate');
});

test.each([
  ['granted', 'granted', 'precise'],
  ['denied', 'granted', 'approximate'],
  ['blocked', 'blocked', 'denied'],
])(
  'on Android, fine %s and coarse %s is %s',
  async (fine, coarse, expected) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    (requestMultiple as jest.Mock).mockResolvedValueOnce({
      'android.permission.ACCESS_FINE_LOCATION': fine,
      'android.permission.ACCESS_COARSE_LOCATION': coarse,
    });
    expect(await getLocationAccess(true)).toBe(expected);
  }
);
