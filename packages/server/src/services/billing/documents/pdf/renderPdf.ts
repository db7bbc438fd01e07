import { buffer } from 'node:stream/consumers';
import {
  computeVatCents,
  formatCents,
  sumAmountCents,
  VAT_RATE_PERCENT,
} from '@voiela/shared';
import PDFDocument from 'pdfkit';
import type { DocumentContent, DocumentData } from '../types';
import { drawHeader } from './drawHeader';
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
import { COLUMN_RIGHT, drawAmount, drawLines } from './drawLines';
import { registerFonts } from './fonts';

const TOTALS_LEFT = 346;
const TOTALS_AND_NOTICES_HEIGHT = 110;

function drawTotals(pdf: Pdf, totalCents: number, top: number): void {
  function drawTotalRow(label: string, cents: number, y: number): void {
    drawText(pdf, label, TOTALS_LEFT, y);
    drawAmount(pdf, cents, COLUMN_RIGHT.total, y);
  }

  const vatCents = computeVatCents(totalCents);
  applyStyle(pdf, 'body');
  drawTotalRow('Total HT', totalCents - vatCents, top);
  drawTotalRow(`TVA ${VAT_RATE_PERCENT}\u00a0%`, vatCents, top + 18);
  const boxLeft = TOTALS_LEFT - 8;
  pdf
    .roundedRect(boxLeft, top + 37, PAGE.right - boxLeft, 26, 6)
    .fill(COLORS.brandTint);
  applyStyle(pdf, 'heading');
  drawTotalRow('Total TTC', totalCents, top + 44);
}

function drawNotices(pdf: Pdf, notices: string[], top: number): void {
  const width = TOTALS_LEFT - PAGE.left - 32;
  applyStyle(pdf, 'caption');
  pdf.y = top;
  for (const notice of notices) {
    pdf.text(notice, PAGE.left, pdf.y, { width }).moveDown(0.5);
  }
}

function drawFooters(
  pdf: Pdf,
  { seller }: DocumentData,
  reference: string
): void {
  const capital = formatCents(seller.capitalCents, 'fr');
  const identity = `${seller.name} au capital de ${capital} · SIREN ${seller.siren} · ${seller.registry} · N° TVA ${seller.vatNumber}`;
  const contacts = `Service client\u00a0: ${seller.supportEmail} · ${seller.supportPhone}`;
  const options = { width: PAGE.width - 110 };
  const top = PAGE.bottom + 22;
  const pageCount = pdf.bufferedPageRange().count;
  for (let index = 0; index < pageCount; index++) {
    pdf.switchToPage(index);
    drawHairline(pdf, top - 8);
    applyStyle(pdf, 'footer');
    pdf.text(identity, PAGE.left, top, options).text(contacts, options);
    drawRightAlignedText(pdf, reference, PAGE.right, top);
    drawRightAlignedText(
      pdf,
      `Page ${index + 1} sur ${pageCount}`,
      PAGE.right,
      top + 8
    );
  }
}

/** The output depends on the arguments alone, so an invoice's bytes never change. */
export function renderPdf(
  data: DocumentData,
  content: DocumentContent
): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: 'A4',
    // ensureSpace breaks the pages, and the footer lies below PAGE.bottom.
    margins: { top: PAGE.top, left: PAGE.left, right: PAGE.left, bottom: 0 },
    bufferPages: true,
    lang: 'fr-FR',
    info: {
      Title: `${content.title} · ${content.subtitle}`,
      Author: data.seller.name,
      CreationDate: new Date(data.issuedAt),
    },
  });
  registerFonts(pdf);
  drawHeader(pdf, data, content);
  drawLines(pdf, data, content.lines);

  ensureSpace(pdf, TOTALS_AND_NOTICES_HEIGHT);
  const totalsTop = pdf.y + 4;
  drawTotals(pdf, sumAmountCents(content.lines), totalsTop);
  drawNotices(pdf, content.notices, totalsTop);
  drawFooters(pdf, data, content.subtitle);
  pdf.end();
  return buffer(pdf);
}
