import type { Language } from './types';

export const VAT_RATE_PERCENT = 20;

const NO_BREAK_SPACE = '\u00a0';

/** Returns the VAT included in `totalCents`, rounded half away from zero. */
export function computeVatCents(totalCents: number): number {
  const vatCents = Math.round(
    (Math.abs(totalCents) * VAT_RATE_PERCENT) / (100 + VAT_RATE_PERCENT)
  );
  return totalCents < 0 ? 0 - vatCents : vatCents;
}

/**
 * Formats integer cents as "1 234,50 €" (fr) or "€1,234.50" (en). Integer
 * arithmetic keeps the output identical in the app, PDFs and mail.
 */
export function formatCents(cents: number, language: Language): string {
  const sign = cents < 0 ? '-' : '';
  const digits = String(Math.abs(cents)).padStart(3, '0');
  const groupSeparator = language === 'fr' ? NO_BREAK_SPACE : ',';
  const euros = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, groupSeparator);
  const fraction = digits.slice(-2);
  return language === 'fr'
    ? `${sign}${euros},${fraction}${NO_BREAK_SPACE}€`
    : `${sign}€${euros}.${fraction}`;
}
