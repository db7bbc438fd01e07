import { createVatAllocator } from '@voiela/shared';
import type { DocumentData } from './types';

type DocumentTag = DocumentData['buyer']['tags'][number];

interface TagSection<Line> {
  tag: DocumentTag;
  entries: { line: Line; vatCents: number }[];
}

/**
 * Allocates the VAT in section order, so that a line has the same VAT in a PDF
 * and in a CSV file. Omits the tags that have no line.
 */
export function groupLinesByTag<
  Line extends { tagId: string; amountCents: number },
>(tags: DocumentTag[], lines: Line[]): TagSection<Line>[] {
  const allocateVat = createVatAllocator();
  return tags
    .map(tag => ({
      tag,
      entries: lines
        .filter(line => line.tagId === tag.id)
        .map(line => ({ line, vatCents: allocateVat(line.amountCents) })),
    }))
    .filter(section => section.entries.length > 0);
}
