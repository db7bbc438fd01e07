// The task of the document worker threads.

import { buildDocumentContent } from './buildDocumentContent';
import { renderPdf } from './pdf/renderPdf';
import { renderReportCsv } from './renderReportCsv';
import type { DocumentData } from './types';

export default async function renderDocument(
  data: DocumentData
): Promise<Uint8Array> {
  if (data.kind === 'report' && data.query.format === 'csv') {
    return new TextEncoder().encode(renderReportCsv(data));
  }
  return renderPdf(data, buildDocumentContent(data));
}
