import { parsePhoneSettings } from '../phoneSettings';

const API_URL = 'https://api.example.org';

test('takes only the three phone settings from the environment', () => {
  const environment = {
    API_URL,
    GOOGLE_MAPS_API_KEY: 'maps-key',
    SENTRY_DSN: 'https://key@sentry.example.org/1',
    DATABASE_URL: 'postgres://secret',
  };
  expect(parsePhoneSettings(environment, { isRelease: true })).toEqual({
    apiUrl: API_URL,
    googleMapsApiKey: 'maps-key',
    sentryDsn: 'https://key@sentry.example.org/1',
  });
});

test('a debug build accepts a local cleartext address and no keys', () => {
  expect(
    parsePhoneSettings(
      { API_URL: 'http://localhost:3000' },
      { isRelease: false }
    )
  ).toEqual({
    apiUrl: 'http://localhost:3000',
    googleMapsApiKey: '',
    sentryDsn: '',
  });
});

test.each([
  [{}, 'Set API_URL'],
  [{ API_URL: 'api.example.org:443' }, 'Set API_URL'],
  [{ API_URL: 'http://api.example.org' }, 'HTTPS'],
  [{ API_URL: 'https://localhost:3000' }, 'public domain name'],
  [{ API_URL: 'https://192.168.1.20' }, 'public domain name'],
  [{ API_URL: 'https://laptop.local' }, 'public domain name'],
  [{ API_URL: 'https://user:password@api.example.org' }, 'credentials'],
  [{ API_URL, SENTRY_DSN: 'key' }, 'SENTRY_DSN'],
])('a release refuses %j', (environment, expectedMessage) => {
  expect(() => parsePhoneSettings(environment, { isRelease: true })).toThrow(
    expectedMessage
  );
});
