import type { Actor } from '@valhallajs/valhallajs';
import { ApiError } from '@voiela/shared';
import {
  findCurrentBuild,
  getTileDirectory,
  readManifest,
  type BoothNode,
} from './roadsDirectory';
import { buildValhallaConfig } from './valhallaConfig';

export interface RoadNetwork {
  actor: Actor;
  booths: BoothNode[];
}

// Entries are never deleted. The binding caches native state by an Actor's
// address, so a new Actor could inherit the tiles of a garbage-collected one.
const networkByBuildDirectory = new Map<string, RoadNetwork>();

async function loadRoadNetwork(buildDirectory: string): Promise<RoadNetwork> {
  // The package has no binary for Windows or Intel Macs, so it loads on demand.
  const valhalla = await import('@valhallajs/valhallajs');
  const { booths } = await readManifest(buildDirectory);
  const config = buildValhallaConfig(getTileDirectory(buildDirectory));
  // A concurrent request may have loaded the same build meanwhile.
  const network = networkByBuildDirectory.get(buildDirectory) ?? {
    actor: new valhalla.Actor(config),
    booths,
  };
  networkByBuildDirectory.set(buildDirectory, network);
  return network;
}

/** Returns the most recently imported roads, or throws `not_configured`. */
export async function getRoadNetwork(
  roadsDirectory: string
): Promise<RoadNetwork> {
  const buildDirectory = await findCurrentBuild(roadsDirectory);
  if (!buildDirectory) {
    throw new ApiError(
      'not_configured',
      'ROADS_DIR holds no roads. Run "ops import roads".'
    );
  }
  return (
    networkByBuildDirectory.get(buildDirectory) ??
    loadRoadNetwork(buildDirectory)
  );
}
