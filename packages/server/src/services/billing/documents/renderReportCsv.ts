// The trip report for a French spreadsheet: BOM, semicolons and decimal commas.

import { formatCents } from '@voiela/shared';
import { stringify } from 'csv-stringify/sync';
import {
  formatChargeCategory,
  formatChargeTime,
  NOT_AN_INVOICE_NOTICE,
} from './frenchFormats';
import { groupLinesByTag } from './groupLinesByTag';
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

export function renderReportCsv({ buyer, charges }: ReportData): string {
  const tagById = new Map(buyer.tags.map(tag => [tag.id, tag]));
  const vatCentsByCharge = new Map(
    groupLinesByTag(buyer.tags, charges)
      .flatMap(section => section.entries)
      .map(({ line, vatCents }) => [line, vatCents])
  );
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
