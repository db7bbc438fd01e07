// The table of lines: one section per tag, over as many pages as needed.

import { formatCents, sumAmountCents } from '@voiela/shared';
import { groupLinesByTag } from '../groupLinesByTag';
import type { DocumentData, DocumentLine } from '../types';
import {
  applyStyle,
  COLORS,
  drawHairline,
  drawRightAlignedText,
  drawText,
  ensureSpace,
  PAGE,
  type Pdf,
} from './drawing';

const ROW_HEIGHT = 17;
const ROW_PADDING = 3.5;
const SECTION_HEADER_HEIGHT = 40;
const COLUMN_LEFT = { date: PAGE.left + 8, description: 138, category: 346 };
export const COLUMN_RIGHT = { net: 444, vat: 490, total: PAGE.right - 8 };
const DESCRIPTION_OPTIONS = {
  width: COLUMN_LEFT.category - COLUMN_LEFT.description - 6,
};

function drawSectionHeader(pdf: Pdf, title: string): void {
  const top = pdf.y;
  pdf.roundedRect(PAGE.left, top, PAGE.width, 20, 4).fill(COLORS.inset);
  applyStyle(pdf, 'boldCell');
  drawText(pdf, title, COLUMN_LEFT.date, top + 5);

  const y = top + 27;
  applyStyle(pdf, 'caption');
  drawText(pdf, 'Date', COLUMN_LEFT.date, y);
  drawText(pdf, 'Désignation', COLUMN_LEFT.description, y);
  drawText(pdf, 'Nature', COLUMN_LEFT.category, y);
  drawRightAlignedText(pdf, 'HT', COLUMN_RIGHT.net, y);
  drawRightAlignedText(pdf, 'TVA', COLUMN_RIGHT.vat, y);
  drawRightAlignedText(pdf, 'TTC', COLUMN_RIGHT.total, y);
  pdf.y = top + SECTION_HEADER_HEIGHT;
  applyStyle(pdf, 'cell');
}

/** Line wrapping is slow, so only a description that overflows goes through it. */
function measureRowHeight(pdf: Pdf, { description }: DocumentLine): number {
  return pdf.widthOfString(description) <= DESCRIPTION_OPTIONS.width
    ? ROW_HEIGHT
    : pdf.heightOfString(description, DESCRIPTION_OPTIONS) + 2 * ROW_PADDING;
}

export function drawAmount(
  pdf: Pdf,
  cents: number,
  right: number,
  y: number
): void {
  drawRightAlignedText(pdf, formatCents(cents, 'fr'), right, y);
}

function drawRow(
  pdf: Pdf,
  line: DocumentLine,
  vatCents: number,
  height: number
): void {
  const top = pdf.y;
  const y = top + ROW_PADDING;
  drawHairline(pdf, top);
  pdf.fillColor(COLORS.text);
  drawText(pdf, line.date, COLUMN_LEFT.date, y);
  if (height === ROW_HEIGHT) {
    drawText(pdf, line.description, COLUMN_LEFT.description, y);
  } else {
    pdf.text(line.description, COLUMN_LEFT.description, y, DESCRIPTION_OPTIONS);
  }
  drawText(pdf, line.category, COLUMN_LEFT.category, y);
  drawAmount(pdf, line.amountCents - vatCents, COLUMN_RIGHT.net, y);
  drawAmount(pdf, vatCents, COLUMN_RIGHT.vat, y);
  drawAmount(pdf, line.amountCents, COLUMN_RIGHT.total, y);
  pdf.y = top + height;
}

function drawSubtotal(pdf: Pdf, lines: DocumentLine[]): void {
  const y = pdf.y + 5;
  drawHairline(pdf, pdf.y);
  applyStyle(pdf, 'boldCell');
  drawText(pdf, 'Sous-total du badge', COLUMN_LEFT.category, y);
  drawAmount(pdf, sumAmountCents(lines), COLUMN_RIGHT.total, y);
  pdf.y = y + 24;
}

export function drawLines(
  pdf: Pdf,
  { buyer }: DocumentData,
  lines: DocumentLine[]
): void {
  for (const { tag, entries } of groupLinesByTag(buyer.tags, lines)) {
    const title = `Badge ${tag.number} · ${tag.plate}`;
    ensureSpace(pdf, SECTION_HEADER_HEIGHT + 4 * ROW_HEIGHT);
    drawSectionHeader(pdf, title);
    for (const { line, vatCents } of entries) {
      const height = measureRowHeight(pdf, line);
      // The extra row keeps the subtotal on the page of the last line.
      if (ensureSpace(pdf, height + ROW_HEIGHT)) {
        drawSectionHeader(pdf, `${title} (suite)`);
      }
      drawRow(pdf, line, vatCents, height);
    }
    drawSubtotal(
      pdf,
      entries.map(entry => entry.line)
    );
  }
}
