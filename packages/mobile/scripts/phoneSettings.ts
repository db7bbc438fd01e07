/** Everything that a phone build takes from .env, which also holds the server's secrets. */
interface PhoneSettings {
  apiUrl: string;
  googleMapsApiKey: string;
  sentryDsn: string;
}

const LOCAL_HOSTNAME_PATTERN = /^[^.]+$|^[\d.]+$|\.(local|localhost)$/;

function validateApiUrl(apiUrl: string, isRelease: boolean): void {
  if (!/^https?:\/\//.test(apiUrl) || !URL.canParse(apiUrl))
    throw new Error('Set API_URL in .env to the http(s) URL of the server.');
  const { protocol, hostname, username, password } = new URL(apiUrl);
  if (username || password)
    throw new Error('API_URL must not contain credentials.');
  if (!isRelease) return;
  if (protocol !== 'https:')
    throw new Error(`A release requires an HTTPS API_URL, not "${apiUrl}".`);
  if (LOCAL_HOSTNAME_PATTERN.test(hostname))
    throw new Error(
      `A release requires a public domain name in API_URL, not "${hostname}".`
    );
}

export function parsePhoneSettings(
  environment: Record<string, string | undefined>,
  { isRelease }: { isRelease: boolean }
): PhoneSettings {
  const {
    API_URL: apiUrl = '',
    GOOGLE_MAPS_API_KEY: googleMapsApiKey = '',
    SENTRY_DSN: sentryDsn = '',
  } = environment;
  validateApiUrl(apiUrl, isRelease);
  // Sentry's Android SDK throws at startup for a malformed DSN.
  if (sentryDsn && !/^https:\/\/\w+@\S+\/\d+$/.test(sentryDsn))
    throw new Error(
      'SENTRY_DSN must have the form https://KEY@HOST/PROJECT_ID.'
    );
  return { apiUrl, googleMapsApiKey, sentryDsn };
}
