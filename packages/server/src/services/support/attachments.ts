import { ApiError, buildAuthorKey } from '@voiela/shared';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { hashSecret } from '../auth/secrets';

const ALLOWED_MIME_TYPES = [
  'application/pdf',
  'image/avif',
  'image/gif',
  'image/heic',
  'image/heif',
  'image/jpeg',
  'image/png',
  'image/webp',
];

export interface Attachment {
  mimeType: string;
  extension: string;
  content: Buffer;
}

/** Detects the type from the bytes. The client's file name and type are never used. */
export async function parseAttachment(content: Buffer): Promise<Attachment> {
  const { fileTypeFromBuffer } = await import('file-type');
  // The library throws on some truncated files.
  const fileType = await fileTypeFromBuffer(content).catch(() => undefined);
  if (!fileType || !ALLOWED_MIME_TYPES.includes(fileType.mime)) {
    throw new ApiError(
      'unsupported_attachment',
      `The content of attachment must be one of ${ALLOWED_MIME_TYPES.join(', ')}.`
    );
  }
  return { mimeType: fileType.mime, extension: fileType.ext, content };
}

export function selectAttachments(db: Database) {
  return db
    .selectFrom('ticketAttachments')
    .innerJoin('tickets', 'tickets.id', 'ticketId')
    .select([
      sql<string>`reference || '.' || extension`.as('filename'),
      'mimeType as contentType',
      'content',
    ]);
}

/** Returns the attachment to its author: `userId`, or a visitor with `secret`. */
export function getAuthorAttachment(
  db: Database,
  ticketId: string,
  userId: string | null,
  secret: string | undefined
) {
  return selectAttachments(db)
    .where('ticketId', '=', ticketId)
    .where('authorKeyHash', '=', hashSecret(buildAuthorKey(userId, secret, [])))
    .executeTakeFirstOrThrow(
      () =>
        new ApiError('not_found', `Attachment of ticket ${ticketId} not found.`)
    );
}

export function getAttachmentByReference(db: Database, reference: string) {
  return selectAttachments(db)
    .where('reference', '=', reference.toUpperCase())
    .executeTakeFirstOrThrow(
      () =>
        new ApiError(
          'not_found',
          `No attachment has ticket reference "${reference}".`
        )
    );
}
