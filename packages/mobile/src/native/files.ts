import { fromByteArray } from 'base64-js';
import BlobUtil from 'react-native-blob-util';
import type { FileStorage } from '../context/deviceServices';
import { createSerialQueue } from './createSerialQueue';
import {
  getFileName,
  getRootDirectory,
  toAbsolutePath,
  toFileUri,
} from './filePaths';

const PARTIAL_FILE_PATH = 'write.partial';

const { fs } = BlobUtil;
const runInOrder = createSerialQueue();

/** On Android, unlink rejects for a missing file. */
async function deleteIfPresent(absolutePath: string): Promise<void> {
  if (await fs.exists(absolutePath)) await fs.unlink(absolutePath);
}

/** mkdir rejects for an existing directory, and iOS's mv for an existing file. */
async function moveFile(source: string, destination: string): Promise<void> {
  const directory = destination.slice(0, destination.lastIndexOf('/'));
  if (!(await fs.exists(directory))) await fs.mkdir(directory);
  await deleteIfPresent(destination);
  await fs.mv(source, destination);
}

/** Moves the file at the absolute `sourcePath` to `path`. Returns its size in bytes. */
export function importFile(sourcePath: string, path: string): Promise<number> {
  return runInOrder(async () => {
    const destination = toAbsolutePath(path);
    await moveFile(sourcePath, destination);
    return Number((await fs.stat(destination)).size);
  });
}

export const files: FileStorage = {
  writeFile: (path, bytes) =>
    runInOrder(async () => {
      const partialPath = toAbsolutePath(PARTIAL_FILE_PATH);
      await fs.writeFile(partialPath, fromByteArray(bytes), 'base64');
      await moveFile(partialPath, toAbsolutePath(path));
    }),
  hasFile: path => runInOrder(() => fs.exists(toAbsolutePath(path))),
  deleteFile: path => runInOrder(() => deleteIfPresent(toAbsolutePath(path))),
  deleteAllFiles: () => runInOrder(() => deleteIfPresent(getRootDirectory())),
  appendToForm(form, fieldName, { path, mimeType }) {
    form.append(fieldName, {
      uri: toFileUri(path),
      name: getFileName(path),
      type: mimeType,
    });
    return Promise.resolve();
  },
};
