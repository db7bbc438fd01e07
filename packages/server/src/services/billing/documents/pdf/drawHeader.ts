// The top of the first page: logo, title, parties, details and total.

import {
  formatCents,
  sumAmountCents,
  type PostalAddress,
} from '@voiela/shared';
import { formatAddressLines } from '../frenchFormats';
import type { DocumentContent, DocumentData } from '../types';
import {
  applyStyle,
  COLORS,
  drawHairline,
  drawRightAlignedText,
  drawText,
  PAGE,
  type Pdf,
} from './drawing';

const LOGO_SIZE = 36;
// The app icon: two lanes that merge into a V, in a 1024-unit square.
const LOGO_ROAD_PATH = 'M226 282H372L512 622L652 282H798L592 782H432Z';
const LOGO_MARKINGS_PATH = 'M322 330L470 690M702 330L554 690';
const COLUMN_WIDTH = PAGE.width / 4;
const PARTIES_TOP = 112;
const TOTAL_BOX_HEIGHT = 54;

function drawLogo(pdf: Pdf): void {
  pdf
    .save()
    .translate(PAGE.left, PAGE.top)
    .scale(LOGO_SIZE / 1024);
  pdf.roundedRect(0, 0, 1024, 1024, 229).fill(COLORS.brand);
  pdf.lineWidth(32).lineJoin('round');
  pdf.path(LOGO_ROAD_PATH).fillAndStroke(COLORS.onBrand, COLORS.onBrand);
  pdf.lineWidth(24).lineCap('round').dash(68, { space: 68 });
  pdf.path(LOGO_MARKINGS_PATH).stroke(COLORS.brand).restore();

  const left = PAGE.left + LOGO_SIZE + 10;
  applyStyle(pdf, 'title');
  drawText(pdf, 'Voie', left, PAGE.top + 5);
  applyStyle(pdf, 'brandTitle');
  drawText(pdf, 'là', left + pdf.widthOfString('Voie'), PAGE.top + 5);
}

/** Returns the y coordinate below the block. */
function drawParty(
  pdf: Pdf,
  label: string,
  { name, address }: { name: string; address: PostalAddress },
  left: number
): number {
  const options = { width: 2 * COLUMN_WIDTH - 16, lineGap: 2 };
  applyStyle(pdf, 'caption');
  pdf.text(label, left, PARTIES_TOP, options);
  applyStyle(pdf, 'heading');
  pdf.text(name, options);
  applyStyle(pdf, 'body');
  for (const line of formatAddressLines(address)) pdf.text(line, options);
  return pdf.y;
}

function drawDetails(
  pdf: Pdf,
  details: DocumentContent['details'],
  top: number
): void {
  drawHairline(pdf, top);
  for (const [index, [label, value]] of details.entries()) {
    const left = PAGE.left + index * COLUMN_WIDTH;
    applyStyle(pdf, 'caption');
    drawText(pdf, label, left, top + 12);
    applyStyle(pdf, 'body');
    pdf.text(value, left, top + 24, { width: COLUMN_WIDTH - 8 });
  }
}

function drawTotalBox(pdf: Pdf, content: DocumentContent, top: number): void {
  pdf
    .roundedRect(PAGE.left, top, PAGE.width, TOTAL_BOX_HEIGHT, 8)
    .fill(COLORS.brandTint);
  applyStyle(pdf, 'heading');
  drawText(pdf, content.totalLabel, PAGE.left + 16, top + 14);
  applyStyle(pdf, 'cell');
  drawText(pdf, content.totalCaption, PAGE.left + 16, top + 30);
  applyStyle(pdf, 'brandTitle');
  const total = formatCents(sumAmountCents(content.lines), 'fr');
  drawRightAlignedText(pdf, total, PAGE.right - 16, top + 14);
  pdf.y = top + TOTAL_BOX_HEIGHT + 20;
}

export function drawHeader(
  pdf: Pdf,
  { seller, buyer }: DocumentData,
  content: DocumentContent
): void {
  drawLogo(pdf);
  applyStyle(pdf, 'title');
  drawRightAlignedText(pdf, content.title, PAGE.right, PAGE.top - 3);
  applyStyle(pdf, 'body');
  drawRightAlignedText(pdf, content.subtitle, PAGE.right, PAGE.top + 25);

  const partiesBottom = Math.max(
    drawParty(pdf, 'Émetteur', seller, PAGE.left),
    drawParty(pdf, 'Client', buyer, PAGE.left + 2 * COLUMN_WIDTH)
  );
  drawDetails(
    pdf,
    [['N° client', buyer.customerRef], ...content.details],
    partiesBottom + 14
  );
  drawTotalBox(pdf, content, partiesBottom + 68);
}
