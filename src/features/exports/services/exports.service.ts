import { callEndpoint, sendRequest } from '@/lib/api/client';
import { downloadFile } from '@/lib/files/downloadFile';
import { CSV_FILE_TYPE, ZIP_FILE_TYPE } from '@/lib/files/types';
import type { EndpointInput } from '@watthall/core/api/endpoint';
import { api } from '@watthall/core/endpoints';
import { buildFileName } from '@watthall/core/exports/fileName';
import type { ReportKind, ReportQueryInput } from '@watthall/core/reports/schemas';

export function downloadCsv(
  kind: ReportKind,
  query: ReportQueryInput & { locale: string },
  signal: AbortSignal,
) {
  return downloadFile(
    { name: buildFileName(kind, query, 'csv'), type: CSV_FILE_TYPE },
    (options) => sendRequest(api.reports.export, { ...options, params: { kind }, query }),
    signal,
  );
}

export function downloadPartnerPack(
  query: EndpointInput<typeof api.partnerPack.download, 'query'>,
  signal: AbortSignal,
) {
  return downloadFile(
    { name: buildFileName('partner-pack', query, 'zip'), type: ZIP_FILE_TYPE },
    (options) => sendRequest(api.partnerPack.download, { ...options, query }),
    signal,
  );
}

export function fetchReadiness(query: ReportQueryInput, signal: AbortSignal) {
  return callEndpoint(api.partnerPack.getReadiness, { query, signal });
}

export function fetchPackProgress(exportId: string, signal: AbortSignal) {
  return callEndpoint(api.partnerPack.getProgress, { query: { exportId }, signal });
}
