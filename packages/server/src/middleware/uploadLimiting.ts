import { promisify } from 'node:util';
import type { Request, RequestHandler, Response } from 'express';
import { parseAttachmentUpload } from './attachmentUpload';
import { createConcurrencyLimiter } from './concurrencyLimiting';

export const UPLOAD_LIMIT = {
  name: 'uploads',
  maxRunning: 12,
  maxRunningPerClient: 2,
};

const readUpload = promisify(parseAttachmentUpload);

/**
 * Parses a multipart body, then calls `handler`. The body stays unread until its
 * turn, which bounds the number of files in memory.
 */
export function acceptAttachmentUpload(
  handler: (request: Request, response: Response) => Promise<void>
): RequestHandler {
  const uploadLimiter = createConcurrencyLimiter(UPLOAD_LIMIT);
  return (request, response) => {
    if (!request.is('multipart')) return handler(request, response);
    return uploadLimiter.runTask(request, async () => {
      await readUpload(request, response);
      await handler(request, response);
    });
  };
}
