import { saveFile } from './saveFile';
import type { DownloadRequest, FileMetadata } from './types';

const NO_TIMEOUT = 0;

/** Starts the browser's download only once the whole response has arrived. */
export async function downloadFile(
  metadata: FileMetadata,
  sendRequest: DownloadRequest,
  signal: AbortSignal,
): Promise<void> {
  const { data } = await sendRequest({ signal, responseType: 'arraybuffer', timeout: NO_TIMEOUT });
  await saveFile({ ...metadata, bytes: new Uint8Array(data) });
}
