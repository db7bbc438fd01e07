// Prints the phone's settings as JSON. Gradle and Xcode run it in every build,
// with --release for a release. An environment variable overrides .env.

import path from 'node:path';
import { config } from 'dotenv';
import { parsePhoneSettings } from './phoneSettings';

config({ path: path.resolve(__dirname, '../../../.env'), quiet: true });

try {
  const isRelease = process.argv.includes('--release');
  console.log(JSON.stringify(parsePhoneSettings(process.env, { isRelease })));
} catch (error) {
  // Xcode lists a line that starts with "error:" as a build error.
  console.error('error:', error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
