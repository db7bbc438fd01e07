import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { stringify } from 'csv-stringify/sync';

export function formatCsv(rows: object[], delimiter = ','): string {
  return stringify(rows, { header: true, delimiter });
}

/** Calls `callback` with the path of a file that holds `content`, then deletes it. */
export async function withTempFile<Result>(
  content: string | Uint8Array,
  callback: (filePath: string) => Promise<Result>
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'voiela-'));
  try {
    const filePath = path.join(directory, 'input');
    await writeFile(filePath, content);
    return await callback(filePath);
  } finally {
    await rm(directory, { recursive: true });
  }
}
