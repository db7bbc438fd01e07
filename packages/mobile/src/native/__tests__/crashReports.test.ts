import { captureException, init } from '@sentry/react-native';
import { startCrashReports } from '../crashReports';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  captureException: jest.fn(),
}));

const DSN = 'https://key@sentry.invalid/1';
const STACKTRACE = { frames: [{ function: 'signIn', lineno: 1, colno: 42 }] };
const EVENT = {
  message: 'PRIVATE',
  user: { id: 'PRIVATE' },
  request: {
    url: '/places?lat=PRIVATE',
    headers: { Authorization: 'PRIVATE' },
  },
  breadcrumbs: [{ message: 'PRIVATE' }],
  extra: { body: 'PRIVATE' },
  tags: { route: 'PRIVATE' },
  contexts: {
    device: { name: 'PRIVATE', id: 'PRIVATE' },
    app: { device_app_hash: 'PRIVATE' },
  },
  exception: {
    values: [
      {
        type: 'TypeError',
        value: 'PRIVATE',
        stacktrace: STACKTRACE,
        mechanism: { type: 'onerror', data: { url: 'PRIVATE' } },
      },
    ],
  },
};

function getSentEvent() {
  startCrashReports(DSN);
  return (init as jest.Mock).mock.lastCall[0].beforeSend(EVENT);
}

beforeEach(() => jest.clearAllMocks());

test('does not use Sentry without a DSN', () => {
  startCrashReports('')(new Error('failure'));
  expect(init).not.toHaveBeenCalled();
  expect(captureException).not.toHaveBeenCalled();
});

test('reports an error with a DSN', () => {
  const error = new Error('failure');
  startCrashReports(DSN)(error);
  expect(captureException).toHaveBeenCalledWith(error);
});

test('does not replace the options of the native SDKs', () => {
  startCrashReports(DSN);
  expect(init).toHaveBeenCalledWith(
    expect.objectContaining({ dsn: DSN, autoInitializeNativeSdk: false })
  );
});

test('removes every field that can hold personal data', () => {
  expect(JSON.stringify(getSentEvent())).not.toContain('PRIVATE');
});

test('keeps the error type and the stack', () => {
  expect(getSentEvent().exception.values).toMatchObject([
    { type: 'TypeError', stacktrace: STACKTRACE },
  ]);
});
