import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdir, stat } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { InputError } from '../../imports/errors';
import { buildValhallaConfig } from './valhallaConfig';

const MAX_ID_TABLE_SIZE = 1_300_000_000;
const MAX_ERROR_LENGTH = 300;

// The package's `valhalla` command exits with 0 when the builder is killed.
function resolveBuilderPath(): string {
  const entryPath = createRequire(import.meta.url).resolve(
    '@valhallajs/valhallajs'
  );
  return path.join(
    path.dirname(entryPath),
    process.platform,
    process.arch,
    'valhalla_build_tiles'
  );
}

/** Builds Valhalla's routing tiles from an extract, and returns their count. */
export async function buildTiles(
  extractPath: string,
  tileDirectory: string
): Promise<number> {
  const { logging, mjolnir } = buildValhallaConfig(tileDirectory);
  // The builder preallocates this many ids; its default suits the whole planet.
  const { size } = await stat(extractPath);
  const config = {
    logging,
    mjolnir: { ...mjolnir, id_table_size: Math.min(size, MAX_ID_TABLE_SIZE) },
  };
  const builder = spawn(
    resolveBuilderPath(),
    ['--inline-config', JSON.stringify(config), extractPath],
    { cwd: tileDirectory, stdio: ['ignore', 'ignore', 'pipe'] }
  );
  const [errorOutput] = await Promise.all([
    text(builder.stderr),
    once(builder, 'close'),
  ]);
  if (builder.exitCode !== 0) {
    const reason = errorOutput.replace(/\s+/g, ' ').slice(-MAX_ERROR_LENGTH);
    throw new InputError(
      `valhalla_build_tiles failed (${builder.signalCode ?? builder.exitCode}). Check that the file is a complete OpenStreetMap extract with roads, and that memory and disk space suffice. ${reason}`.trim()
    );
  }

  const fileNames = await readdir(tileDirectory, { recursive: true });
  const tileCount = fileNames.filter(name => name.endsWith('.gph')).length;
  if (tileCount === 0) throw new InputError('The extract has no roads.');
  return tileCount;
}
