import { createHash, randomBytes } from 'node:crypto';

/** Returns 256 random bits as URL-safe text. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** SHA-256, for look-up keys and high-entropy secrets. Not for passwords. */
export function hashSecret(secret: string): Buffer {
  return createHash('sha256').update(secret).digest();
}
