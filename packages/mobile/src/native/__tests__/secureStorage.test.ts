import { secureStorage } from '../secureStorage';
import { database, valueByKey } from './support/asyncStorageMock';
import { passwordByService, setGenericPassword } from './support/keychainMock';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('./support/asyncStorageMock')
);
jest.mock('react-native-keychain', () =>
  jest.requireActual('./support/keychainMock')
);

beforeEach(async () => {
  passwordByService.clear();
  await secureStorage.setItem('session', 'token');
});

test('stores a secret for this device only, without a biometric prompt', () => {
  expect(setGenericPassword).toHaveBeenLastCalledWith('session', 'token', {
    service: 'fr.voiela.app.session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('keeps the keys apart', async () => {
  await secureStorage.setItem('reservations', 'secret');
  expect(await secureStorage.getItem('session')).toBe('token');
});

test('applies a removal after the write that preceded it', async () => {
  await Promise.all([
    secureStorage.setItem('session', 'refreshed'),
    secureStorage.removeItem('session'),
  ]);
  expect(await secureStorage.getItem('session')).toBeNull();
});

test('discards the secrets of a previous installation', async () => {
  valueByKey.clear();
  expect(await secureStorage.getItem('session')).toBeNull();
});

test('keeps the secrets when the installation marker cannot be read', async () => {
  jest
    .spyOn(database, 'getItem')
    .mockRejectedValueOnce(new Error('SQLITE_BUSY'));
  await expect(secureStorage.getItem('session')).rejects.toThrow('SQLITE_BUSY');
  expect(await secureStorage.getItem('session')).toBe('token');
});

test('rejects when the keychain does not store the value', async () => {
  setGenericPassword.mockResolvedValueOnce(false);
  await expect(secureStorage.setItem('session', 'new')).rejects.toThrow(
    'did not store'
  );
});
