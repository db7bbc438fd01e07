// @node-rs/argon2 defaults to Argon2id with 19 MiB and 2 passes (OWASP's figures).

import { hash, verify } from '@node-rs/argon2';

export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFC'));
}

/** Takes equally long without a hash, so timing does not reveal an account. */
export async function verifyPassword(
  password: string,
  passwordHash: string | null
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize('NFC'));
  await hashPassword(password);
  return false;
}
