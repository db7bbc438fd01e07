import {
  buildReportFileName,
  type DocumentLink,
  type ReportQuery,
} from '@voiela/shared';
import type { RemoteFile } from '../services/downloads';

export const MIME_TYPES = { pdf: 'application/pdf', csv: 'text/csv' };

export type DocumentParams = {
  title: string;
  remoteFile: RemoteFile;
  /** True if every download gives the same bytes. */
  isImmutable: boolean;
};

/** Builds the viewer's params for an invoice or a credit note. */
export function buildDocumentParams({
  number,
  pdfUrl,
}: DocumentLink): DocumentParams {
  return {
    title: number,
    remoteFile: {
      url: pdfUrl,
      path: `invoices/${number}.pdf`,
      mimeType: MIME_TYPES.pdf,
    },
    isImmutable: true,
  };
}

export function buildReportParams(
  title: string,
  query: ReportQuery
): DocumentParams {
  const filterKey = `${query.tagId ?? 'all'}-${query.businessOnly ? 'business' : 'all'}`;
  return {
    title,
    remoteFile: {
      url: '/consumption/report',
      params: query,
      path: `reports/${filterKey}/${buildReportFileName(query)}`,
      mimeType: MIME_TYPES[query.format],
    },
    isImmutable: false,
  };
}
