// The French wording and legal mentions of each PDF.

import {
  formatChargeTitle,
  VAT_RATE_PERCENT,
  type Charge,
} from '@voiela/shared';
import {
  formatChargeCategory,
  formatChargeTime,
  formatDate,
  formatMonth,
  NOT_AN_INVOICE_NOTICE,
} from './frenchFormats';
import type {
  CreditNoteData,
  DocumentContent,
  DocumentData,
  DocumentLine,
  Fee,
  InvoiceData,
  ReportData,
} from './types';

const VAT_NOTICE = `Prestations de services. La TVA, au taux de ${VAT_RATE_PERCENT}\u00a0%, est calculée sur le total, puis répartie entre les lignes au centime près. Les heures sont celles de Paris.`;

function toLine(charge: Charge): DocumentLine {
  return {
    tagId: charge.tagId,
    date: formatChargeTime(charge).join(' '),
    description: formatChargeTitle(charge),
    category: formatChargeCategory(charge),
    amountCents: charge.amountCents,
  };
}

function toFeeLine({ tagId, month, planName, amountCents }: Fee): DocumentLine {
  return {
    tagId,
    date: formatDate(month),
    description: `Formule ${planName}, ${formatMonth(month)}`,
    category: 'Abonnement',
    amountCents,
  };
}

function buildInvoiceContent(invoice: InvoiceData): DocumentContent {
  const { buyer, seller } = invoice;
  const dueDate = formatDate(invoice.dueAt);
  return {
    title: 'Facture',
    subtitle: `N° ${invoice.number}`,
    details: [
      ['Date de facture', formatDate(invoice.issuedAt)],
      ['Période', formatMonth(invoice.periodMonth)],
      ['Date d’échéance', dueDate],
    ],
    totalLabel: 'Montant à régler',
    totalCaption: `Au plus tard le ${dueDate} · moyen de paiement se terminant par ${buyer.paymentLast4}`,
    lines: [...invoice.charges.map(toLine), ...invoice.fees.map(toFeeLine)],
    notices: [
      VAT_NOTICE,
      'Pas d’escompte pour paiement anticipé. En cas de retard de paiement, des pénalités au taux d’intérêt légal sont exigibles après mise en demeure.',
      `Pour toute réclamation, écrivez à ${seller.supportEmail}. À défaut d’accord, vous pouvez saisir gratuitement un médiateur de la consommation.`,
    ],
  };
}

function buildCreditNoteContent(creditNote: CreditNoteData): DocumentContent {
  const { invoiceNumber, invoiceIssuedAt, reason } = creditNote;
  return {
    title: 'Avoir',
    subtitle: `N° ${creditNote.number}`,
    details: [
      ['Date de l’avoir', formatDate(creditNote.issuedAt)],
      ['Facture d’origine', invoiceNumber],
    ],
    totalLabel: 'Montant en votre faveur',
    totalCaption: `Avoir sur la facture ${invoiceNumber} du ${formatDate(invoiceIssuedAt)}`,
    lines: [
      ...creditNote.charges.map(toLine),
      ...creditNote.fees.map(toFeeLine),
    ],
    notices: [
      ...(reason ? [`Motif\u00a0: ${reason}`] : []),
      'Ce montant est déduit du solde de la facture d’origine. Si elle est déjà réglée, il vous est dû.',
      VAT_NOTICE,
    ],
  };
}

function buildReportContent(report: ReportData): DocumentContent {
  const { from, to, businessOnly } = report.query;
  return {
    title: 'Relevé de trajets',
    subtitle: `Du ${formatDate(from)} au ${formatDate(to)}`,
    details: [
      ['Édité le', formatDate(report.issuedAt)],
      ['Dépenses', businessOnly ? 'Professionnelles' : 'Toutes'],
      ['Nombre de lignes', String(report.charges.length)],
    ],
    totalLabel: 'Total de la période',
    totalCaption: NOT_AN_INVOICE_NOTICE,
    lines: report.charges.map(toLine),
    notices: [
      'Ce relevé ne permet pas de déduire la TVA. Il ne comprend ni les frais d’abonnement, ni les montants annulés, remboursés ou en cours de vérification.',
      VAT_NOTICE,
    ],
  };
}

export function buildDocumentContent(data: DocumentData): DocumentContent {
  switch (data.kind) {
    case 'invoice':
      return buildInvoiceContent(data);
    case 'credit_note':
      return buildCreditNoteContent(data);
    case 'report':
      return buildReportContent(data);
  }
}
