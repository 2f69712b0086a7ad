import { callEndpoint, sendRequest } from '@/lib/api/client';
import { CSV_FILE_TYPE, type FileContent } from '@/lib/files/types';
import type { Bill, BillInput, ImportQuery } from '@watthall/core/bills/schemas';
import { api } from '@watthall/core/endpoints';

export function fetchBills(locationId: string, signal: AbortSignal) {
  return callEndpoint(api.bills.list, { params: { id: locationId }, signal });
}

export function createBill(locationId: string, body: BillInput) {
  return callEndpoint(api.bills.create, { params: { id: locationId }, body });
}

export function updateBill({ id, version }: Bill, input: BillInput) {
  return callEndpoint(api.bills.update, { params: { id }, body: { ...input, version } });
}

export function deleteBill(id: string) {
  return callEndpoint(api.bills.delete, { params: { id } });
}

export function importBills(body: ArrayBuffer, query: ImportQuery, signal?: AbortSignal) {
  const headers = { 'Content-Type': CSV_FILE_TYPE.mimeType };
  return callEndpoint(api.bills.import, { body, query, headers, signal });
}

export async function fetchImportTemplate(locale: string): Promise<FileContent> {
  const endpoint = api.bills.downloadTemplate;
  const { data } = await sendRequest<ArrayBuffer, typeof endpoint>(endpoint, {
    query: { locale },
    responseType: 'arraybuffer',
  });
  return { name: 'bills-template.csv', type: CSV_FILE_TYPE, bytes: new Uint8Array(data) };
}
