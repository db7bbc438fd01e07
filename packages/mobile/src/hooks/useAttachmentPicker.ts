import { useMutation } from '@tanstack/react-query';
import { ApiError, hasErrorCode, MAX_ATTACHMENT_BYTES } from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import {
  getDevice,
  type AttachmentSource,
  type PickedFile,
} from '../context/deviceServices';
import { deleteAttachment } from '../services/supportDrafts';

async function pickAttachment(
  source: AttachmentSource
): Promise<PickedFile | null> {
  const file = await getDevice().pickAttachment(source);
  if (file && file.sizeBytes > MAX_ATTACHMENT_BYTES) {
    await deleteAttachment(file);
    throw new ApiError(
      'attachment_too_large',
      `sizeBytes ${file.sizeBytes} exceeds ${MAX_ATTACHMENT_BYTES}.`
    );
  }
  return file;
}

export function useAttachmentPicker(onPicked: (file: PickedFile) => void) {
  const { t } = useTranslation();
  const { mutate, error, isPending } = useMutation({
    mutationFn: pickAttachment,
    onSuccess(file) {
      if (file) onPicked(file);
    },
  });
  const errorKey = hasErrorCode(error, 'attachment_too_large')
    ? 'errors.attachment_too_large'
    : 'support.attachment.pickFailed';
  return { pickFile: mutate, isPending, errorMessage: error && t(errorKey) };
}
