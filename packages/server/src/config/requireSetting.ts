import { ApiError } from '@voiela/shared';
import type { Config } from './config';

/** Returns an optional setting, or throws `not_configured` (503). */
export function requireSetting<Name extends keyof Config>(
  config: Config,
  name: Name
): NonNullable<Config[Name]> {
  const value = config[name];
  if (value === undefined) {
    throw new ApiError('not_configured', `Setting ${name} is not set.`);
  }
  return value;
}
