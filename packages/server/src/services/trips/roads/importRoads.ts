import { createHash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { VALHALLA_VERSION } from '@valhallajs/valhallajs';
import { SECOND_MS } from '@voiela/shared';
import { requireSetting } from '../../../config/requireSetting';
import type { ServerContext } from '../../../context';
import { runBulkTransaction } from '../../../db/bulkTransaction';
import { readBytes } from '../../imports/readBytes';
import type { Counts, Reporter } from '../../imports/reporter';
import { buildTiles } from './buildTiles';
import { readBoothNodes } from './readBoothNodes';
import {
  activateBuild,
  createBuildDirectory,
  deleteBuildsExcept,
  findCurrentBuild,
  getTileDirectory,
  readManifest,
} from './roadsDirectory';

const PROGRESS_INTERVAL_MS = 10 * SECOND_MS;

/** Unpacks `source` under the file extension from which Valhalla reads its format. */
async function copyExtract(source: string, buildDirectory: string) {
  const hash = createHash('sha256').update(VALHALLA_VERSION);
  let firstByte: number | undefined;
  async function* readHashedBytes() {
    for await (const chunk of readBytes(source)) {
      firstByte ??= chunk[0];
      hash.update(chunk);
      yield chunk;
    }
  }
  const xmlPath = path.join(buildDirectory, 'extract.osm');
  await pipeline(readHashedBytes(), createWriteStream(xmlPath));

  // A PBF file starts with its header's length, a small big-endian integer.
  const extractPath = firstByte === 0 ? `${xmlPath}.pbf` : xmlPath;
  await rename(xmlPath, extractPath);
  return { extractPath, fingerprint: hash.digest('hex') };
}

async function replaceRoads(
  roadsDirectory: string,
  source: string
): Promise<Counts> {
  const previousBuild = await findCurrentBuild(roadsDirectory);
  const previousManifest = previousBuild
    ? await readManifest(previousBuild).catch(() => null)
    : null;
  const newBuild = await createBuildDirectory(roadsDirectory);
  try {
    const { extractPath, fingerprint } = await copyExtract(source, newBuild);
    if (fingerprint === previousManifest?.fingerprint) {
      return { 'tiles built': 0, booths: previousManifest.booths.length };
    }
    const tileCount = await buildTiles(extractPath, getTileDirectory(newBuild));
    // Read after the build, which has rejected a malformed extract.
    const booths = await readBoothNodes(extractPath);
    await rm(extractPath);
    await activateBuild(newBuild, { fingerprint, booths });
    return { 'tiles built': tileCount, booths: booths.length };
  } finally {
    // Routes in flight may still be reading the previous build.
    await deleteBuildsExcept(roadsDirectory, [
      previousBuild,
      await findCurrentBuild(roadsDirectory),
    ]);
  }
}

/** Builds an OpenStreetMap extract into ROADS_DIR. A failure changes nothing. */
export async function importRoads(
  { config, pool }: ServerContext,
  source: string,
  reporter: Reporter
): Promise<Counts> {
  const roadsDirectory = requireSetting(config, 'ROADS_DIR');
  const startTime = performance.now();
  const progressTimer = setInterval(() => {
    const seconds = Math.round((performance.now() - startTime) / SECOND_MS);
    reporter.reportProgress(seconds, 'seconds spent building roads');
  }, PROGRESS_INTERVAL_MS);
  try {
    // The transaction only holds the lock that makes imports run in turn.
    return await runBulkTransaction(pool, 'import roads', () =>
      replaceRoads(roadsDirectory, source)
    );
  } finally {
    clearInterval(progressTimer);
  }
}
