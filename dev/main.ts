// `npm run dev`: the API, the simulators and the browser preview, with demo data.

import { once } from 'node:events';
import { getDatabaseUrl } from '@voiela/server/src/__tests__/support/databaseAdmin';
import { loadEnvironment } from '@voiela/server/src/config/loadEnvironment';
import { DEMO_LOGINS, DEMO_PASSWORD } from './demo/logins';
import { ensureDatabase } from './stack/ensureDatabase';
import { assertPortFree } from './stack/ports';
import { startStack } from './stack/startStack';

async function runDevelopmentStack(): Promise<void> {
  const environment = loadEnvironment();
  const apiPort = Number(environment.PORT || 3000);
  const webPort = Number(environment.WEB_PORT || 5173);
  const databaseUrl = environment.DATABASE_URL || getDatabaseUrl('voiela_dev');

  await assertPortFree(apiPort, 'PORT');
  await assertPortFree(webPort, 'WEB_PORT');
  await ensureDatabase(databaseUrl);
  const stack = await startStack({
    databaseUrl,
    apiPort,
    webPort,
    isPreviewBuilt: false,
  });

  console.log(`\nPreview  ${stack.previewUrl}\nAPI      ${stack.apiUrl}`);
  console.log(`\nDemo logins (password: ${DEMO_PASSWORD})`);
  for (const { email, description } of Object.values(DEMO_LOGINS)) {
    console.log(`  ${email.padEnd(22)} ${description}`);
  }

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await stack.stop();
}

try {
  await runDevelopmentStack();
  process.exit(0);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
