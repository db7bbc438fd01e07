import { v4 as createUuid } from 'uuid';
import type { AttachmentSource, PickedFile } from '../context/deviceServices';
import { parseFileUri } from './filePaths';
import { importFile } from './files';
import { pickDocument } from './pickDocument';
import { pickPhoto, takePhoto } from './pickPhoto';

const PICKERS = {
  camera: takePhoto,
  photo_library: pickPhoto,
  document: pickDocument,
};

export async function pickAttachment(
  source: AttachmentSource
): Promise<PickedFile | null> {
  const file = await PICKERS[source]();
  if (!file) return null;
  const path = `attachments/${createUuid()}/${file.fileName}`;
  const sizeBytes = await importFile(parseFileUri(file.uri), path);
  return { path, mimeType: file.mimeType, sizeBytes };
}
