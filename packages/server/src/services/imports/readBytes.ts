// Streams an import source: a path or an http(s) URL; plain, gzipped or zipped.

import { createReadStream, createWriteStream } from 'node:fs';
import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import type { Entry } from 'yauzl';
import { InputError } from './errors';

const MAX_INPUT_BYTES = 16 * 1024 ** 3;
const MAX_COMPRESSION_RATIO = 200;
const MIN_UNPACKED_LIMIT_BYTES = 16 * 1024 ** 2;
const DOWNLOAD_TIMEOUT_MS = 30 * 60_000;
// Directories, macOS resource forks and hidden files.
const IGNORED_ZIP_ENTRY_PATTERN = /\/$|^__MACOSX\/|(^|\/)\./;

async function* readZipEntry(filePath: string): AsyncGenerator<Buffer> {
  const { default: yauzl } = await import('yauzl');
  const archive = await yauzl.openPromise(filePath, { autoClose: false });
  try {
    let dataEntry: Entry | undefined;
    for await (const entry of archive.eachEntry()) {
      if (IGNORED_ZIP_ENTRY_PATTERN.test(entry.fileName)) continue;
      if (dataEntry)
        throw new InputError(
          'The zip archive holds several files; expected one.'
        );
      dataEntry = entry;
    }
    if (!dataEntry) throw new InputError('The zip archive holds no file.');
    yield* await archive.openReadStreamPromise(dataEntry);
  } finally {
    archive.close();
  }
}

async function openFile(filePath: string): Promise<AsyncIterable<Buffer>> {
  const { fileTypeFromFile } = await import('file-type');
  const extension = (await fileTypeFromFile(filePath))?.ext;
  if (extension === 'zip') return readZipEntry(filePath);
  if (extension === 'xlsx' || extension === 'ods' || extension === 'cfb') {
    throw new InputError(
      'The file is a spreadsheet workbook. Save it as "CSV UTF-8".'
    );
  }
  const fileStream = createReadStream(filePath);
  if (extension !== 'gz') return fileStream;
  const gunzip = createGunzip();
  // A failure destroys `gunzip`, so it reaches the caller's iteration.
  pipeline(fileStream, gunzip).catch(() => {});
  return gunzip;
}

async function* readFileBytes(filePath: string): AsyncGenerator<Buffer> {
  const { size } = await stat(filePath);
  const maxByteCount = Math.min(
    MAX_INPUT_BYTES,
    Math.max(MIN_UNPACKED_LIMIT_BYTES, size * MAX_COMPRESSION_RATIO)
  );
  let byteCount = 0;
  for await (const chunk of await openFile(filePath)) {
    byteCount += chunk.length;
    if (byteCount > maxByteCount) {
      throw new InputError(
        `The file unpacks past its limit of ${maxByteCount} bytes (${MAX_COMPRESSION_RATIO} times its size, 16 GiB at most).`
      );
    }
    yield chunk;
  }
}

// A zip's index is at its end, so a download is written to disk first.
async function* readUrlBytes(url: string): AsyncGenerator<Buffer> {
  const { default: axios } = await import('axios');
  const directory = await mkdtemp(path.join(tmpdir(), 'voiela-download-'));
  try {
    const filePath = path.join(directory, 'download');
    const response = await axios.get<Readable>(url, {
      responseType: 'stream',
      maxContentLength: MAX_INPUT_BYTES,
      signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
    });
    await pipeline(response.data, createWriteStream(filePath));
    yield* readFileBytes(filePath);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

/** Yields the unpacked bytes of `source`. Every failure is an InputError. */
export async function* readBytes(source: string): AsyncGenerator<Buffer> {
  try {
    yield* /^https?:\/\//i.test(source)
      ? readUrlBytes(source)
      : readFileBytes(source);
  } catch (error) {
    if (error instanceof InputError || !(error instanceof Error)) throw error;
    throw new InputError(`Cannot read the file: ${error.message}`, {
      cause: error,
    });
  }
}
