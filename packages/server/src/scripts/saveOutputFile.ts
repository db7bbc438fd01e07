import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Counts } from '../services/imports/reporter';
import type { Cli } from './cli';

/** Writes a file that only its owner can read, and prints its path. */
export async function saveOutputFile(
  cli: Cli,
  outputDirectory: string,
  fileName: string,
  content: Uint8Array
): Promise<Counts> {
  const outputPath = path.resolve(outputDirectory, fileName);
  await writeFile(outputPath, content, { mode: 0o600 });
  cli.printLine(outputPath);
  return { 'bytes written': content.length };
}
