import Print from 'react-native-print';
import Share from 'react-native-share';
import { fileActions } from '../fileActions';
import { saveDocuments } from './support/documentPickerMock';

jest.mock('@react-native-documents/picker', () =>
  jest.requireActual('./support/documentPickerMock')
);
jest.mock('react-native-blob-util', () =>
  jest.requireActual('./support/blobUtilMock')
);
jest.mock('react-native-print', () => ({ print: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = { path: 'invoices/F-1.pdf', mimeType: 'application/pdf' };
const URI = 'file:///Library/Application%20Support/documents/invoices/F-1.pdf';

test('shares the URI, and does not treat a cancel as a failure', async () => {
  await fileActions.shareFile(FILE);
  expect(Share.open).toHaveBeenCalledWith({
    url: URI,
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('prints the unencoded path', async () => {
  await fileActions.printFile(FILE);
  expect(Print.print).toHaveBeenCalledWith({
    filePath: '/Library/Application Support/documents/invoices/F-1.pdf',
    jobName: 'F-1.pdf',
  });
});

test('a cancelled print resolves', async () => {
  jest.mocked(Print.print).mockResolvedValueOnce(null);
  await expect(fileActions.printFile(FILE)).resolves.toBeUndefined();
});

test('exports a copy under the file name', async () => {
  saveDocuments.mockResolvedValueOnce([{ error: null }]);
  expect(await fileActions.exportFile(FILE)).toBe(true);
  expect(saveDocuments).toHaveBeenCalledWith({
    sourceUris: [URI],
    fileName: 'F-1.pdf',
    mimeType: 'application/pdf',
    copy: true,
  });
});

test('a cancelled export resolves to false', async () => {
  saveDocuments.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
  expect(await fileActions.exportFile(FILE)).toBe(false);
});

test('an export rejects when its result holds a write error', async () => {
  saveDocuments.mockResolvedValueOnce([{ error: 'ENOSPC' }]);
  await expect(fileActions.exportFile(FILE)).rejects.toThrow('ENOSPC');
});

test.each([
  ['shareFile', Share.open],
  ['printFile', Print.print],
  ['exportFile', saveDocuments],
] as const)(
  '%s rejects when its library does',
  async (action, libraryFunction) => {
    (libraryFunction as jest.Mock).mockRejectedValueOnce(new Error('ENOENT'));
    await expect(fileActions[action](FILE)).rejects.toThrow('ENOENT');
  }
);
