import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { pickAttachment } from '../pickAttachment';
import { systemServices } from '../systemServices';
import { contentByPath, resetFileSystem } from './support/blobUtilMock';
import { keepLocalCopy, pick } from './support/documentPickerMock';

jest.mock('@react-native-documents/picker', () =>
  jest.requireActual('./support/documentPickerMock')
);
jest.mock('react-native-blob-util', () =>
  jest.requireActual('./support/blobUtilMock')
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock')
);

const TEMPORARY_URI = 'file:///cache/picked%20file';

function mockPhoto(type: string): void {
  const response = { assets: [{ uri: TEMPORARY_URI, type }] };
  jest.mocked(launchImageLibrary).mockResolvedValue(response);
  jest.mocked(launchCamera).mockResolvedValue(response);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  resetFileSystem();
  contentByPath.set('/cache/picked file', Buffer.alloc(12));
});

describe('a photo', () => {
  test('is moved into the stored files', async () => {
    mockPhoto('image/jpg');
    const file = await pickAttachment('photo_library');
    expect(file?.sizeBytes).toBe(12);
    expect([...contentByPath.keys()]).toEqual([
      `/Library/Application Support/documents/${file?.path}`,
    ]);
  });

  test.each([
    ['image/heic', 'image/jpeg', /photo\.jpg$/],
    ['image/jpg', 'image/jpeg', /photo\.jpg$/],
    ['image/png', 'image/png', /photo\.png$/],
  ])('reported as %s arrives as %s', async (type, mimeType, pathPattern) => {
    mockPhoto(type);
    expect(await pickAttachment('photo_library')).toMatchObject({
      mimeType,
      path: expect.stringMatching(pathPattern),
    });
  });

  test('from the camera is resized and re-encoded', async () => {
    mockPhoto('image/jpg');
    await pickAttachment('camera');
    expect(launchCamera).toHaveBeenCalledWith(
      expect.objectContaining({ maxWidth: 2048, maxHeight: 2048, quality: 0.8 })
    );
  });

  test('resolves to null on cancel', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });
    expect(await pickAttachment('photo_library')).toBeNull();
  });

  test('rejects with the error code of the picker', async () => {
    jest
      .mocked(launchCamera)
      .mockResolvedValue({ errorCode: 'camera_unavailable' });
    await expect(pickAttachment('camera')).rejects.toThrow(
      'camera_unavailable'
    );
  });
});

describe('camera access', () => {
  test('denied on iOS leads to the system settings', async () => {
    jest.mocked(request).mockResolvedValueOnce('blocked');
    jest.spyOn(systemServices, 'requestConfirmation').mockResolvedValue(true);
    const openSettings = jest.spyOn(systemServices, 'openSystemSettings');
    expect(await pickAttachment('camera')).toBeNull();
    expect(openSettings).toHaveBeenCalled();
  });

  test('is not requested on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    mockPhoto('image/jpeg');
    await pickAttachment('camera');
    expect(request).not.toHaveBeenCalled();
  });
});

describe('a document', () => {
  test.each([
    ['Reçu mars.PDF', 'Reçu mars.pdf'],
    ['Reçu 03/2026', 'Reçu 03_2026.pdf'],
    [null, 'document.pdf'],
  ])('named %s is stored as %s', async (name, expectedName) => {
    pick.mockResolvedValue([{ uri: 'content://1', name }]);
    keepLocalCopy.mockResolvedValue([
      { status: 'success', localUri: TEMPORARY_URI },
    ]);
    const file = await pickAttachment('document');
    expect(file?.path.split('/').slice(2)).toEqual([expectedName]);
  });

  test('resolves to null on cancel', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await pickAttachment('document')).toBeNull();
  });

  test('rejects when it cannot be copied', async () => {
    pick.mockResolvedValue([{ uri: 'content://1', name: 'a.pdf' }]);
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);
    await expect(pickAttachment('document')).rejects.toThrow('ENOSPC');
  });
});
