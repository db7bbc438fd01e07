import { randomUUID } from 'node:crypto';

export const PDF_BYTES = Buffer.from('%PDF-1.4\ntrailer\n<<>>\n%%EOF\n');

/** One pixel. */
export const PNG_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64'
);

export function buildTicketRequest(overrides: Record<string, unknown> = {}) {
  return {
    id: randomUUID(),
    subject: 'Badge muet',
    message: 'Il ne bipe plus.\nQue faire ?',
    email: 'visitor@example.org',
    ...overrides,
  };
}
