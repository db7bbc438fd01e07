// Parses the environment into typed settings. .env.example documents each.

import * as yup from 'yup';

function createUrlSchema(...protocols: string[]) {
  return yup
    .string()
    .test(
      'url',
      `must be a URL that starts with ${protocols.join(':// or ')}://`,
      value =>
        value === undefined ||
        (URL.canParse(value) &&
          protocols.includes(new URL(value).protocol.slice(0, -1)))
    );
}

const httpUrlSchema = createUrlSchema('https', 'http');
const portSchema = yup.number().integer().min(0).max(65_535);

const configSchema = yup.object({
  DATABASE_URL: yup.string().required(),
  DATABASE_POOL_SIZE: yup.number().integer().min(2).default(10),
  DATABASE_TIMEOUT_MS: yup
    .number()
    .integer()
    .min(1)
    .max(600_000)
    .default(10_000),
  PUBLIC_URL: httpUrlSchema,
  PORT: portSchema.default(3000),
  TRUST_PROXY: yup.string(),
  RATE_LIMIT_PER_MINUTE: yup.number().integer().min(1).default(3000),
  LOG_LEVEL: yup
    .string()
    .oneOf(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  METRICS_TOKEN: yup.string().min(32, 'must have 32 characters or more'),
  SMTP_URL: createUrlSchema('smtps', 'smtp'),
  MAIL_FROM: yup.string(),
  ROADS_DIR: yup.string(),
  BARRIER_URL: httpUrlSchema,
  BARRIER_KEY: yup.string(),
  BARRIER_TIMEOUT_MS: yup.number().integer().min(1).max(60_000).default(20_000),
  PARTNER_URL: httpUrlSchema,
  PARTNER_KEY: yup.string(),
  PARTNER_TIMEOUT_MS: yup.number().integer().min(1).max(60_000).default(8000),
  FUEL_FEED_URL: httpUrlSchema,
  FUEL_NAMES_URL: httpUrlSchema,
  EV_FEED_URL: httpUrlSchema,
  EV_STATUS_FEED_URL: httpUrlSchema,
  CAR_PARKS_FEED_URL: httpUrlSchema,
  CAR_WASHES_FEED_URL: httpUrlSchema,
  OCPI_FEED_URL: httpUrlSchema,
  OCPI_TARIFFS_URL: httpUrlSchema,
});

export type Config = yup.InferType<typeof configSchema>;
export type Environment = Record<string, string | undefined>;

export function parseConfig(environment: Environment): Config {
  const entries = Object.entries(environment).filter(([, value]) => value);
  try {
    return configSchema.validateSync(Object.fromEntries(entries), {
      stripUnknown: true,
    });
  } catch (error) {
    if (!yup.ValidationError.isError(error)) throw error;
    throw new Error(
      `Setting ${error.path}: ${error.message}. See .env.example.`,
      { cause: error }
    );
  }
}
