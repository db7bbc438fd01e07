import { ApiError } from '@voiela/shared';
import { setDevice, type DeviceServices } from '../../context/deviceServices';
import { useSessionStore } from '../../stores/sessionStore';
import { NetworkError } from '../../helpers/errors';
import { sendRequest } from '../http';
import { executeRequest } from '../transport';

jest.mock('../transport', () => ({ executeRequest: jest.fn() }));

const USER = { id: 'first', email: 'first@example.org' };
const OLD_TOKENS = { accessToken: 'expired', refreshToken: 'old' };
const NEW_TOKENS = { accessToken: 'valid', refreshToken: 'new' };
const OTHER_SESSION = {
  user: { id: 'second', email: 'second@example.org' },
  tokens: { accessToken: 'other', refreshToken: 'other' },
};

const handleRefresh = jest.fn<Promise<unknown>, [body: { id: string }]>();
const secureStorage = { setItem: jest.fn<Promise<void>, []>() };

/** Resolves to the Authorization header that the server accepted. */
const sendProfileRequest = () => sendRequest({ url: '/me' });

function changeSessionDuringRefresh(
  changes: Parameters<typeof useSessionStore.saveState>[0]
) {
  handleRefresh.mockImplementation(async () => {
    await useSessionStore.saveState(changes);
    return NEW_TOKENS;
  });
}

beforeEach(() => {
  secureStorage.setItem.mockResolvedValue();
  setDevice({
    secureStorage,
    reportError: jest.fn(),
  } as unknown as DeviceServices);
  useSessionStore.setState({ user: USER, tokens: OLD_TOKENS, refreshId: null });
  handleRefresh.mockReset().mockResolvedValue(NEW_TOKENS);
  jest.mocked(executeRequest).mockImplementation(({ url, headers, data }) => {
    if (url === '/auth/refresh') return handleRefresh(data);
    return headers?.Authorization === 'Bearer expired'
      ? Promise.reject(new ApiError('unauthorized', 'Expired access token.'))
      : Promise.resolve(headers?.Authorization);
  });
});

test('concurrent 401 responses share one refresh', async () => {
  const headers = await Promise.all([
    sendProfileRequest(),
    sendProfileRequest(),
  ]);
  expect(headers).toEqual(['Bearer valid', 'Bearer valid']);
  expect(handleRefresh).toHaveBeenCalledTimes(1);
});

test.each([
  ['a network error', new NetworkError()],
  ['a server error', new ApiError('service_unavailable', 'HTTP status 502.')],
])('%s during the refresh keeps the session', async (_name, error) => {
  handleRefresh.mockRejectedValue(error);
  await expect(sendProfileRequest()).rejects.toBe(error);
  expect(useSessionStore.getState().tokens).toEqual(OLD_TOKENS);
});

test('the request after a failed refresh refreshes again', async () => {
  handleRefresh.mockRejectedValueOnce(new NetworkError());
  await expect(sendProfileRequest()).rejects.toThrow(NetworkError);
  expect(await sendProfileRequest()).toBe('Bearer valid');
});

test('the retry of a failed refresh sends the same id', async () => {
  handleRefresh.mockRejectedValueOnce(new NetworkError());
  await expect(sendProfileRequest()).rejects.toThrow(NetworkError);
  await sendProfileRequest();
  const [[firstBody], [secondBody]] = handleRefresh.mock.calls;
  expect(firstBody.id).toHaveLength(36);
  expect(secondBody.id).toBe(firstBody.id);
});

test('a completed refresh clears its id', async () => {
  await sendProfileRequest();
  expect(useSessionStore.getState().refreshId).toBeNull();
});

test('a refused refresh expires the session and keeps its user', async () => {
  handleRefresh.mockRejectedValue(new ApiError('unauthorized', 'Revoked.'));
  await expect(sendProfileRequest()).rejects.toThrow('session ended');
  expect(useSessionStore.getState()).toMatchObject({
    user: USER,
    tokens: null,
  });
});

test('a second 401 is not refreshed again', async () => {
  handleRefresh.mockResolvedValue({ ...NEW_TOKENS, accessToken: 'expired' });
  await expect(sendProfileRequest()).rejects.toThrow('Expired access token');
  expect(handleRefresh).toHaveBeenCalledTimes(1);
});

test('a late refresh does not revive a closed session', async () => {
  changeSessionDuringRefresh({ user: null, tokens: null });
  await expect(sendProfileRequest()).rejects.toThrow('session ended');
  expect(useSessionStore.getState().tokens).toBeNull();
});

test('a request is not repeated as the user who signed in during its refresh', async () => {
  changeSessionDuringRefresh(OTHER_SESSION);
  await expect(sendProfileRequest()).rejects.toThrow('session ended');
  expect(useSessionStore.getState()).toMatchObject(OTHER_SESSION);
});

test('a refresh is kept when the same session is loaded again meanwhile', async () => {
  changeSessionDuringRefresh({ tokens: { ...OLD_TOKENS } });
  expect(await sendProfileRequest()).toBe('Bearer valid');
});

test('a failed keychain write does not fail the request', async () => {
  secureStorage.setItem.mockRejectedValue(new Error('Keychain is locked.'));
  expect(await sendProfileRequest()).toBe('Bearer valid');
});
