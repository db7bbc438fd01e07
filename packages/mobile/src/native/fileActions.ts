import { saveDocuments } from '@react-native-documents/picker';
import Print from 'react-native-print';
import Share from 'react-native-share';
import type { FileActions } from '../context/deviceServices';
import { getFileName, toAbsolutePath, toFileUri } from './filePaths';
import { ignorePickerCancel } from './ignorePickerCancel';

export const fileActions: FileActions = {
  async shareFile({ path, mimeType }) {
    await Share.open({
      url: toFileUri(path),
      type: mimeType,
      failOnCancel: false,
    });
  },
  async printFile({ path }) {
    // A path, because the Android module sends any URI to its HTTP client.
    await Print.print({
      filePath: toAbsolutePath(path),
      jobName: getFileName(path),
    });
  },
  async exportFile({ path, mimeType }) {
    const results = await saveDocuments({
      sourceUris: [toFileUri(path)],
      fileName: getFileName(path),
      mimeType,
      // Otherwise iOS moves the file out of the app.
      copy: true,
    }).catch(ignorePickerCancel);
    if (!results) return false;
    const [{ error }] = results;
    if (error) throw new Error(`saveDocuments failed: ${error}`);
    return true;
  },
};
