import { t } from 'i18next';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request } from 'react-native-permissions';
import { systemServices } from './systemServices';
import type { TemporaryFile } from './temporaryFile';

// With a quality under 1 the library re-encodes a photo, HEIC included, as JPEG
// and without its GPS metadata. A PNG stays a PNG.
const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 2048,
  maxHeight: 2048,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

function readPhoto(response: ImagePickerResponse): TemporaryFile | null {
  if (response.didCancel) return null;
  const asset = response.assets?.[0];
  if (!asset?.uri)
    throw new Error(
      `The image picker failed with errorCode ${response.errorCode}.`
    );
  // Android reports the original's name and type after re-encoding it.
  return asset.type === 'image/png'
    ? { uri: asset.uri, fileName: 'photo.png', mimeType: 'image/png' }
    : { uri: asset.uri, fileName: 'photo.jpg', mimeType: 'image/jpeg' };
}

/** Android delegates to the camera app. iOS shows a black preview without access. */
async function requestCameraAccess(): Promise<boolean> {
  if (Platform.OS !== 'ios') return true;
  if ((await request(PERMISSIONS.IOS.CAMERA)) === 'granted') return true;
  const shouldOpenSettings = await systemServices.requestConfirmation({
    title: t('device.cameraDeniedTitle'),
    message: t('device.cameraDeniedMessage'),
    confirmLabel: t('device.openSettings'),
    cancelLabel: t('common.cancel'),
  });
  if (shouldOpenSettings) await systemServices.openSystemSettings();
  return false;
}

export async function takePhoto(): Promise<TemporaryFile | null> {
  if (!(await requestCameraAccess())) return null;
  return readPhoto(await launchCamera(PHOTO_OPTIONS));
}

export async function pickPhoto(): Promise<TemporaryFile | null> {
  return readPhoto(await launchImageLibrary(PHOTO_OPTIONS));
}
