// The layout of ROADS_DIR: immutable build directories, and a `current` symbolic
// link to the one in use. Renaming the link swaps the roads atomically.

import {
  mkdir,
  readdir,
  readFile,
  readlink,
  rename,
  rm,
  symlink,
  writeFile,
} from 'node:fs/promises';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import type { Coordinates } from '@voiela/shared';

const BUILD_PREFIX = 'build-';
const CURRENT_LINK = 'current';
const MANIFEST_FILE = 'manifest.json';

/** An OpenStreetMap toll booth or free-flow gantry. */
export interface BoothNode extends Coordinates {
  nodeId: number;
  name: string;
}

export interface BuildManifest {
  /** Identifies the extract and the Valhalla version that built it. */
  fingerprint: string;
  booths: BoothNode[];
}

export function getTileDirectory(buildDirectory: string): string {
  return path.join(buildDirectory, 'tiles');
}

/** Returns the build directory in use, or null if no roads are imported. */
export async function findCurrentBuild(
  roadsDirectory: string
): Promise<string | null> {
  try {
    const target = await readlink(path.join(roadsDirectory, CURRENT_LINK));
    return path.resolve(roadsDirectory, target);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
    throw error;
  }
}

export async function readManifest(
  buildDirectory: string
): Promise<BuildManifest> {
  const text = await readFile(path.join(buildDirectory, MANIFEST_FILE), 'utf8');
  return JSON.parse(text) as BuildManifest;
}

export async function createBuildDirectory(
  roadsDirectory: string
): Promise<string> {
  const directory = path.resolve(roadsDirectory, BUILD_PREFIX + randomUUID());
  await mkdir(getTileDirectory(directory), { recursive: true });
  return directory;
}

export async function activateBuild(
  buildDirectory: string,
  manifest: BuildManifest
): Promise<void> {
  await writeFile(
    path.join(buildDirectory, MANIFEST_FILE),
    JSON.stringify(manifest)
  );
  const newLink = path.join(buildDirectory, CURRENT_LINK);
  await symlink(path.basename(buildDirectory), newLink);
  await rename(newLink, path.join(buildDirectory, '..', CURRENT_LINK));
}

export async function deleteBuildsExcept(
  roadsDirectory: string,
  retainedDirectories: (string | null)[]
): Promise<void> {
  for (const name of await readdir(roadsDirectory)) {
    const directory = path.resolve(roadsDirectory, name);
    const isBuild = new RegExp(`^${BUILD_PREFIX}[0-9a-f-]{36}$`).test(name);
    if (isBuild && !retainedDirectories.includes(directory)) {
      await rm(directory, { recursive: true });
    }
  }
}
