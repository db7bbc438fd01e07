import { ApiError, MAX_ATTACHMENT_BYTES } from '@voiela/shared';
import type { RequestHandler } from 'express';
import multer from 'multer';

const parseMultipart = multer({
  limits: {
    fileSize: MAX_ATTACHMENT_BYTES,
    files: 1,
    fields: 16,
    fieldSize: 64 * 1024,
    fieldNestingDepth: 0,
  },
}).single('attachment');

// The file goes to memory, so every error comes from the request itself.
function toApiError(error: unknown): ApiError {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return new ApiError(
      'attachment_too_large',
      `attachment exceeds ${MAX_ATTACHMENT_BYTES} bytes.`
    );
  }
  const reason = error instanceof multer.MulterError ? error.code : 'malformed';
  return new ApiError(
    'invalid_request',
    `The multipart body must hold text fields and at most one file, named "attachment" (${reason}).`
  );
}

/** Sets `request.body` and `request.file` from a multipart body. Ignores other bodies. */
export const parseAttachmentUpload: RequestHandler = (
  request,
  response,
  next
) => {
  void parseMultipart(request, response, (error: unknown) =>
    next(error ? toApiError(error) : undefined)
  );
};
