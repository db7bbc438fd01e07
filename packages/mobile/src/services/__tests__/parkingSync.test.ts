import { HOUR_MS, MINUTE_MS } from '@voiela/shared';
import { setDevice, type DeviceServices } from '../../context/deviceServices';
import { useParkingStore } from '../../stores/parkingStore';
import { fetchCurrentSessions } from '../parking';
import { synchronizeSessions } from '../parkingSync';

jest.mock('../parking', () => ({ fetchCurrentSessions: jest.fn() }));
jest.useFakeTimers();

const SERVER_OFFSET_MS = MINUTE_MS;

async function synchronizeWithDelay(deliveryDelayMs: number): Promise<void> {
  jest.mocked(fetchCurrentSessions).mockImplementation(() => {
    const serverTime = new Date(Date.now() + SERVER_OFFSET_MS).toISOString();
    jest.advanceTimersByTime(deliveryDelayMs);
    return Promise.resolve({ items: [], serverTime });
  });
  await synchronizeSessions();
}

test('a response delivered after a suspension does not change the clock offset', async () => {
  setDevice({ storage: { setItem: jest.fn() } } as unknown as DeviceServices);
  await synchronizeWithDelay(0);
  await synchronizeWithDelay(3 * HOUR_MS);
  expect(useParkingStore.getState().clockOffsetMs).toBe(SERVER_OFFSET_MS);
});
