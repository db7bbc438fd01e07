import { useMutation } from '@tanstack/react-query';
import { downloadDataExport } from '../services/accounts';
import type { StoredFile } from '../context/deviceServices';
import { useFileAction } from './useDocument';

type ExportAction = 'shareFile' | 'exportFile';

/** Each press downloads a new export. No sheet opens once the screen has closed. */
export function useDataExport() {
  const runFileAction = useFileAction();
  const { mutate, error, isPending, variables } = useMutation<
    StoredFile,
    Error,
    ExportAction
  >({
    mutationFn: downloadDataExport,
  });
  return {
    error,
    pendingAction: isPending ? variables : null,
    startExport: (action: ExportAction) =>
      mutate(action, { onSuccess: file => runFileAction({ action, file }) }),
  };
}
