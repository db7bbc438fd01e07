import { Platform } from 'react-native';
import { files } from '../files';
import { contentByPath, fs, resetFileSystem } from './support/blobUtilMock';

jest.mock('react-native-blob-util', () =>
  jest.requireActual('./support/blobUtilMock')
);

const PATH = 'invoices/F-1.pdf';
const BYTES = Uint8Array.of(0, 128, 255);

beforeEach(resetFileSystem);
afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', '/Library/Application Support/documents/invoices/F-1.pdf'],
  ['android', '/data/files/documents/invoices/F-1.pdf'],
] as const)('writes the bytes on %s to %s', async (platform, expectedPath) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await files.writeFile(PATH, BYTES);
  expect([...contentByPath]).toEqual([[expectedPath, Buffer.from(BYTES)]]);
});

test('the later of two concurrent writes replaces the file', async () => {
  await Promise.all([
    files.writeFile(PATH, BYTES),
    files.writeFile(PATH, Uint8Array.of(7)),
  ]);
  expect([...contentByPath.values()]).toEqual([Buffer.of(7)]);
});

test('keeps the previous content when a write fails', async () => {
  await files.writeFile(PATH, BYTES);
  jest.spyOn(fs, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(files.writeFile(PATH, Uint8Array.of(7))).rejects.toThrow(
    'ENOSPC'
  );
  expect([...contentByPath.values()]).toEqual([Buffer.from(BYTES)]);
});

test('deleting a missing file succeeds', async () => {
  await expect(files.deleteFile(PATH)).resolves.toBeUndefined();
});

test('deleteAllFiles also deletes a file that is being written', async () => {
  await Promise.all([files.writeFile(PATH, BYTES), files.deleteAllFiles()]);
  expect(await files.hasFile(PATH)).toBe(false);
});

test('rejects a path outside the root directory', async () => {
  await expect(files.deleteFile('../database')).rejects.toThrow('".."');
});

test('appends a form part with an encoded URI', async () => {
  const append = jest.fn();
  await files.appendToForm({ append } as unknown as FormData, 'attachment', {
    path: 'a/reçu #1.pdf',
    mimeType: 'application/pdf',
  });
  expect(append).toHaveBeenCalledWith('attachment', {
    uri: 'file:///Library/Application%20Support/documents/a/re%C3%A7u%20%231.pdf',
    name: 'reçu #1.pdf',
    type: 'application/pdf',
  });
});
