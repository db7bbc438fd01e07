// Downloads a file of the signed-in user into the app's private directory.

import { ApiError, MINUTE_MS } from '@voiela/shared';
import { getDevice, type StoredFile } from '../context/deviceServices';
import { getCurrentUserId } from '../stores/sessionStore';
import { sendRequest } from './http';

const DOWNLOAD_TIMEOUT_MS = MINUTE_MS;

export interface RemoteFile {
  /** An API path. */
  url: string;
  params?: Record<string, string | boolean | undefined>;
  /** Identifies the file among the user's downloads. Ends in the file name. */
  path: string;
  mimeType: string;
}

/** A download that ends after its user has signed out leaves no file. */
export async function downloadFile(
  remoteFile: RemoteFile
): Promise<StoredFile> {
  const { url, params, mimeType } = remoteFile;
  const { files } = getDevice();
  const ownerId = getCurrentUserId();
  const path = `downloads/${ownerId}/${remoteFile.path}`;
  const content = await sendRequest<ArrayBuffer>({
    url,
    params,
    responseType: 'arraybuffer',
    timeout: DOWNLOAD_TIMEOUT_MS,
  });

  if (getCurrentUserId() === ownerId)
    await files.writeFile(path, new Uint8Array(content));
  // Checked again, because a sign-out can also happen during the write.
  if (getCurrentUserId() !== ownerId) {
    await files.deleteFile(path);
    throw new ApiError(
      'unauthorized',
      'The session ended during the download.'
    );
  }
  return { path, mimeType };
}
