import { keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { ignorePickerCancel } from './ignorePickerCancel';
import type { TemporaryFile } from './temporaryFile';

/** A document provider's display name is arbitrary text, not a path segment. */
function toFileName(displayName: string | null): string {
  const baseName = displayName
    ?.replace(/\.pdf$/i, '')
    .replace(/[/\\%?#]/g, '_');
  return `${baseName || 'document'}.pdf`;
}

export async function pickDocument(): Promise<TemporaryFile | null> {
  const documents = await pick({ type: [types.pdf] }).catch(ignorePickerCancel);
  if (!documents) return null;
  const [{ uri, name }] = documents;
  const fileName = toFileName(name);
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error')
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  return { uri: copy.localUri, fileName, mimeType: 'application/pdf' };
}
