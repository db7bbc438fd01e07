import Geolocation from '@react-native-community/geolocation';
import { getLocationAccess } from '../locationAccess';
import { getPosition } from '../position';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 7),
  clearWatch: jest.fn(),
}));
jest.mock('../locationAccess', () => ({ getLocationAccess: jest.fn() }));
jest.useFakeTimers();

type WatchEvent =
  { latitude: number; accuracy: number; ageMs?: number } | { code: number };

const watchPosition = Geolocation.watchPosition as jest.Mock;
const createResult = (lat: number, accuracyM: number) => ({
  status: 'available',
  position: { lat, lng: 2 },
  accuracyM,
});

async function emitEvents(events: WatchEvent[]): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
  const [onFix, onError] = watchPosition.mock.lastCall;
  for (const event of events) {
    if ('code' in event) onError({ ...event, PERMISSION_DENIED: 1 });
    else
      onFix({
        coords: { ...event, longitude: 2 },
        timestamp: Date.now() - (event.ageMs ?? 0),
      });
  }
}

async function getResultAtTimeout(events: WatchEvent[]) {
  const result = getPosition({ canPrompt: true });
  await emitEvents(events);
  await jest.runAllTimersAsync();
  return result;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(getLocationAccess).mockResolvedValue('precise');
});

test.each([
  ['precise', 20],
  ['approximate', 2000],
] as const)(
  'with %s access, a %i m fix resolves before the timeout',
  async (access, accuracy) => {
    jest.mocked(getLocationAccess).mockResolvedValue(access);
    const result = getPosition({ canPrompt: true });
    await emitEvents([{ latitude: 48, accuracy }]);
    expect(await result).toEqual(createResult(48, accuracy));
  }
);

test('prefers a fresh fix to the cached one', async () => {
  const result = await getResultAtTimeout([
    { latitude: 47, accuracy: 5, ageMs: 60_000 },
    { latitude: 48, accuracy: 30 },
  ]);
  expect(result).toEqual(createResult(48, 30));
});

test('prefers a recent satellite fix to a cell tower fix', async () => {
  const result = await getResultAtTimeout([
    { latitude: 47, accuracy: 5, ageMs: 60_000 },
    { latitude: 48, accuracy: 1500 },
  ]);
  // 5 m, plus the drift of 60 s and of the 6 s timeout.
  expect(result).toEqual(createResult(47, 335));
});

test('ignores a fix older than three minutes', async () => {
  const result = await getResultAtTimeout([
    { latitude: 47, accuracy: 5, ageMs: 181_000 },
  ]);
  expect(result).toEqual({ status: 'unavailable' });
});

test('keeps watching after a transient error', async () => {
  const result = await getResultAtTimeout([
    { code: 2 },
    { latitude: 48, accuracy: 30 },
  ]);
  expect(result).toEqual(createResult(48, 30));
});

test('is denied when the permission is revoked during the watch', async () => {
  expect(await getResultAtTimeout([{ code: 1 }])).toEqual({ status: 'denied' });
});

test('clears the watch at the timeout', async () => {
  await getResultAtTimeout([]);
  expect(Geolocation.clearWatch).toHaveBeenCalledWith(7);
});

test('concurrent callers share one watch', async () => {
  await Promise.all([
    getPosition({ canPrompt: false }),
    getResultAtTimeout([]),
  ]);
  expect(watchPosition).toHaveBeenCalledTimes(1);
});

test('starts no watch without permission', async () => {
  jest.mocked(getLocationAccess).mockResolvedValue('denied');
  expect(await getPosition({ canPrompt: false })).toEqual({ status: 'denied' });
  expect(watchPosition).not.toHaveBeenCalled();
});

test('is unavailable when a library rejects', async () => {
  jest.mocked(getLocationAccess).mockRejectedValue(new Error('No activity'));
  expect(await getPosition({ canPrompt: true })).toEqual({
    status: 'unavailable',
  });
});
