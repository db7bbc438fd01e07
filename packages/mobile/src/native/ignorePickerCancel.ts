import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';

/** A rejection handler: returns null for the document picker's cancel, else rethrows. */
export function ignorePickerCancel(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED)
    return null;
  throw error;
}
