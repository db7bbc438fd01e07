import type {
  FileActions,
  StoredFile,
} from '@voiela/mobile/src/context/deviceServices';
import { toBrowserFile } from './files';
import { showDialog } from './showDialog';

async function exportFile(storedFile: StoredFile): Promise<boolean> {
  const file = await toBrowserFile(storedFile);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  return true;
}

/** Stands in for a system sheet, and offers the file that it would receive. */
async function showSystemSheet(
  title: string,
  storedFile: StoredFile
): Promise<void> {
  const { name } = await toBrowserFile(storedFile);
  const choice = await showDialog(title, name, [
    { label: 'Download' },
    { label: 'OK' },
  ]);
  if (choice === 'Download') await exportFile(storedFile);
}

export const fileActions: FileActions = {
  exportFile,
  shareFile: file => showSystemSheet('A phone would share', file),
  printFile: file => showSystemSheet('A phone would print', file),
};
