import type { Config } from '../../config/config';
import { requireSetting } from '../../config/requireSetting';

/** Returns the public URL of the hosted page at `path`. */
export function buildPageUrl(config: Config, path: string): string {
  return requireSetting(config, 'PUBLIC_URL').replace(/\/$/, '') + path;
}
