export const billing = {
  allTags: 'All tags',
  invoice: 'Invoice',
  creditNote: 'Credit note',
  consumption: {
    title: 'Consumption',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    chart: 'Spending by month',
    emptyTitle: 'No passages this month',
    emptyPastTitle: 'No passages in {{month}}',
    emptyMessage:
      'A recent toll can take a few days to appear. Tap the chart to see another month.',
  },
  charge: {
    title: 'Charge',
    kind: { toll: 'Toll passage', parking: 'Parking stay' },
    status: {
      pending: 'Not yet invoiced',
      invoiced: 'Invoice {{number}}',
      held: 'Under review',
      cancelled: 'Cancelled, not invoiced',
      credited: 'Credit note {{number}}',
    },
    explanation: {
      pending: 'This amount will be on a coming invoice.',
      held: 'This passage was made after the tag was declared lost. It is not invoiced while we review it.',
      cancelled:
        'We have cancelled this amount. It will not be on any invoice.',
      credited: 'This amount has been credited to you by a credit note.',
    },
    business: 'Business expense',
    businessHint: 'Include it in your expense claims',
    businessShort: 'Business',
    date: 'Date',
    entry: 'Entry',
    exit: 'Exit',
    duration: 'Duration',
    vehicleClass: 'Vehicle class',
    tag: 'Tag',
    reference: 'Reference',
    documents: 'Documents',
  },
  invoices: {
    title: 'Invoices',
    status: { paid: 'Paid', due: 'Due {{date}}', overdue: 'Overdue' },
    remaining: '{{amount}} left',
    inCredit: '{{amount}} in your favour',
    emptyTitle: 'No invoices yet',
    emptyMessage:
      'Your invoices arrive here at the start of the month, once something is due.',
  },
  report: {
    title: 'Trip report',
    intro:
      'Your tolls and parking with their VAT, in French. This report is not an invoice.',
    period: 'Period',
    from: 'From',
    to: 'To',
    charges: 'Charges',
    allCharges: 'All',
    businessOnly: 'Business only',
    format: 'Format',
    formatHint: {
      pdf: 'To read, print or send',
      csv: 'To open in a spreadsheet',
    },
    download: 'Download trip report',
  },
  document: {
    share: 'Share',
    shareFile: 'Send',
    printFile: 'Print',
    exportFile: 'Download',
    saved: 'Document saved.',
    actionFailed: 'That did not work. Try again.',
    readyTitle: 'Your file is ready',
    readyMessage: 'Send or download it to open it in a spreadsheet.',
    unreadableTitle: 'This document cannot be read',
    unreadableMessage: 'Retry to download it again.',
  },
};

export const billingErrors = {
  report_too_large: 'This report is too long. Choose a shorter period.',
};
