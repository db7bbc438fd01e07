// File storage on the Cache API, and the attachment picker on a file input.

import type {
  AttachmentSource,
  FileStorage,
  PickedFile,
  StoredFile,
} from '@voiela/mobile/src/context/deviceServices';

const CACHE_NAME = 'files';

function toCacheKey(path: string): string {
  return `/files/${encodeURIComponent(path)}`;
}

async function findResponse(path: string): Promise<Response | undefined> {
  return (await caches.open(CACHE_NAME)).match(toCacheKey(path));
}

export async function readFile(path: string): Promise<Blob> {
  const response = await findResponse(path);
  if (!response) throw new Error(`No stored file at path "${path}".`);
  return response.blob();
}

export async function toBrowserFile({
  path,
  mimeType,
}: StoredFile): Promise<File> {
  const name = path.slice(path.lastIndexOf('/') + 1);
  return new File([await readFile(path)], name, { type: mimeType });
}

export const files: FileStorage = {
  async writeFile(path, bytes) {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(toCacheKey(path), new Response(bytes.slice()));
  },
  hasFile: async path => (await findResponse(path)) !== undefined,
  async deleteFile(path) {
    await (await caches.open(CACHE_NAME)).delete(toCacheKey(path));
  },
  async deleteAllFiles() {
    await caches.delete(CACHE_NAME);
  },
  async appendToForm(form, fieldName, file) {
    form.append(fieldName, await toBrowserFile(file));
  },
};

export async function pickAttachment(
  source: AttachmentSource
): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = source === 'document' ? 'application/pdf' : 'image/*';
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  if (!file) return null;

  const path = `attachments/${crypto.randomUUID()}/${file.name}`;
  await files.writeFile(path, new Uint8Array(await file.arrayBuffer()));
  return { path, mimeType: file.type, sizeBytes: file.size };
}
