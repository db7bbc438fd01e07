import { setImmediate } from 'node:timers/promises';
import { storage } from '../storage';
import { database, valueByKey } from './support/asyncStorageMock';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('./support/asyncStorageMock')
);

beforeEach(() => valueByKey.clear());

test('lists the keys that were set and not removed', async () => {
  await storage.setItem('settings', '1');
  await storage.setItem('outbox', '2');
  await storage.removeItem('settings');
  expect(await storage.getAllKeys()).toEqual(['outbox']);
});

test('keeps the later value when the earlier write is slower', async () => {
  jest.spyOn(database, 'setItem').mockImplementationOnce(async (key, value) => {
    await setImmediate();
    valueByKey.set(key, value);
  });
  await Promise.all([
    storage.setItem('key', 'old'),
    storage.setItem('key', 'new'),
  ]);
  expect(await storage.getItem('key')).toBe('new');
});

test('a failed write rejects without blocking the next one', async () => {
  jest.spyOn(database, 'setItem').mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(storage.setItem('key', 'old')).rejects.toThrow('ENOSPC');
  await storage.setItem('key', 'new');
  expect(await storage.getItem('key')).toBe('new');
});
