import type { Tag } from '@voiela/shared';

export function getTagLabel({ nickname, plate }: Tag): string {
  return nickname ?? plate;
}
