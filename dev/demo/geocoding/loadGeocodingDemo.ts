import { formatCsv } from '@voiela/server/src/__tests__/support/tempFiles';
import type { ServerContext } from '@voiela/server/src/context';
import { runCommand, runImport } from '../runCommand';
import { buildLyonBanRows } from './lyonStreets';

export async function loadGeocodingDemo(context: ServerContext): Promise<void> {
  await runCommand(context, ['import', 'towns']);
  await runImport(context, 'addresses', formatCsv(buildLyonBanRows(), ';'));
}
