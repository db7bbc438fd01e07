// Page geometry, in points, and drawing primitives.

import type { FONTS } from './fonts';

export type Pdf = PDFKit.PDFDocument;

export const PAGE = { left: 44, right: 551, width: 507, top: 44, bottom: 772 };

export const COLORS = {
  text: '#111111',
  secondary: '#636366',
  brand: '#0761E0',
  onBrand: '#FFFFFF',
  brandTint: '#EEF5FF',
  inset: '#F2F2F7',
  hairline: '#E5E5E5',
};

export interface TextStyle {
  font: keyof typeof FONTS;
  size: number;
  color: string;
}

export const TEXT_STYLES = {
  title: { font: 'bold', size: 21, color: COLORS.text },
  brandTitle: { font: 'bold', size: 21, color: COLORS.brand },
  heading: { font: 'bold', size: 10, color: COLORS.text },
  body: { font: 'regular', size: 9.5, color: COLORS.text },
  cell: { font: 'regular', size: 8, color: COLORS.text },
  boldCell: { font: 'bold', size: 8, color: COLORS.text },
  caption: { font: 'regular', size: 7.5, color: COLORS.secondary },
  footer: { font: 'regular', size: 6.5, color: COLORS.secondary },
} satisfies Record<string, TextStyle>;

export function applyStyle(pdf: Pdf, name: keyof typeof TEXT_STYLES): void {
  const { font, size, color } = TEXT_STYLES[name];
  pdf.font(font).fontSize(size).fillColor(color);
}

/** Draws one line of text, without wrapping. */
export function drawText(pdf: Pdf, text: string, x: number, y: number): void {
  pdf.text(text, x, y, { lineBreak: false });
}

export function drawRightAlignedText(
  pdf: Pdf,
  text: string,
  right: number,
  y: number
): void {
  drawText(pdf, text, right - pdf.widthOfString(text), y);
}

export function drawHairline(pdf: Pdf, y: number): void {
  pdf.rect(PAGE.left, y, PAGE.width, 0.5).fill(COLORS.hairline);
}

/** Starts a page unless `height` fits below the cursor. Returns true if it did. */
export function ensureSpace(pdf: Pdf, height: number): boolean {
  if (pdf.y + height <= PAGE.bottom) return false;
  pdf.addPage();
  return true;
}
