import { saveFile } from './saveFile';
import type { DeliverFile, DownloadRequest, FileMetadata } from './types';

const NO_TIMEOUT = 0;

/** Buffers the whole response, so that the browser never saves a partial file. */
export async function downloadFile(
  metadata: FileMetadata,
  sendRequest: DownloadRequest,
  signal: AbortSignal,
): Promise<DeliverFile> {
  const { data } = await sendRequest({ signal, responseType: 'arraybuffer', timeout: NO_TIMEOUT });
  return () => saveFile({ ...metadata, bytes: new Uint8Array(data) });
}
