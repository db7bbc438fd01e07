// The trip report for a French spreadsheet: BOM, semicolons and decimal commas.

import { createVatAllocator, formatCents, type Charge } from '@voiela/shared';
import { stringify } from 'csv-stringify/sync';
import {
  formatChargeCategory,
  formatChargeTime,
  NOT_AN_INVOICE_NOTICE,
} from './frenchFormats';
import type { ReportData } from './types';

const HEADER = [
  'Date',
  'Heure',
  'Badge',
  'Immatriculation',
  'Nature',
  'Entrée',
  'Sortie ou parking',
  'Montant HT',
  'TVA',
  'Montant TTC',
  'Professionnel',
  'Facture',
  'Référence',
  'Mention',
];

function formatDecimal(cents: number): string {
  return formatCents(cents, 'fr').replace(/[\s€]/g, '');
}

/** Allocates tag by tag, as the PDF does, so that a line has the same VAT in both. */
function allocateChargeVat({
  buyer,
  charges,
}: ReportData): Map<Charge, number> {
  const allocateVat = createVatAllocator();
  return new Map(
    buyer.tags
      .flatMap(tag => charges.filter(charge => charge.tagId === tag.id))
      .map(charge => [charge, allocateVat(charge.amountCents)])
  );
}

export function renderReportCsv(report: ReportData): string {
  const { buyer, charges } = report;
  const tagById = new Map(buyer.tags.map(tag => [tag.id, tag]));
  const vatCentsByCharge = allocateChargeVat(report);
  const rows = charges.map(charge => {
    const tag = tagById.get(charge.tagId);
    const vatCents = vatCentsByCharge.get(charge) ?? 0;
    return [
      ...formatChargeTime(charge),
      tag?.number,
      tag?.plate,
      formatChargeCategory(charge),
      charge.kind === 'toll' ? charge.entryStation : '',
      charge.kind === 'toll' ? charge.exitStation : charge.carParkName,
      formatDecimal(charge.amountCents - vatCents),
      formatDecimal(vatCents),
      formatDecimal(charge.amountCents),
      charge.isBusiness ? 'Oui' : 'Non',
      charge.invoice?.number,
      charge.id,
      NOT_AN_INVOICE_NOTICE,
    ];
  });
  return stringify([HEADER, ...rows], {
    bom: true,
    delimiter: ';',
    record_delimiter: 'windows',
    escape_formulas: true,
  });
}
