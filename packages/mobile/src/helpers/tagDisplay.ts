import type { Tag } from '@voiela/shared';

export function getTagLabel({ nickname, plate }: Tag): string {
  return nickname ?? plate;
}

/** Groups digits by four, so that a long number reads easily and can wrap. */
export function formatTagNumber(tagNumber: string): string {
  return tagNumber.replace(/\d{4}(?=\d)/g, '$& ');
}
