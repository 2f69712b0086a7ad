import axios, { AxiosError, CanceledError, HttpStatusCode, type AxiosAdapter } from 'axios';
import { randomUUID } from 'expo-crypto';
import type { File } from 'expo-file-system';
// In SDK 54, `File.downloadFileAsync` cannot be canceled and discards an error response's body.
import { createDownloadResumable, FileSystemSessionType } from 'expo-file-system/legacy';

import { getExportFile } from './exportedFiles';
import { shareFile } from './shareFile';
import type { DeliverFile, DownloadRequest, FileMetadata } from './types';

/** An axios adapter that streams the response body to `file` natively, outside the JS heap. */
function createFileAdapter(file: File, signal: AbortSignal): AxiosAdapter {
  return async (config) => {
    const task = createDownloadResumable(axios.getUri(config), file.uri, {
      headers: { Authorization: String(config.headers.Authorization) },
      // A background session on iOS retries a broken transfer indefinitely instead of failing.
      sessionType: FileSystemSessionType.FOREGROUND,
    });
    const cancelTask = () => void task.cancelAsync();
    signal.addEventListener('abort', cancelTask);
    const result = await task
      .downloadAsync()
      .catch((error: Error) =>
        Promise.reject(AxiosError.from(error, AxiosError.ERR_NETWORK, config)),
      )
      .finally(() => signal.removeEventListener('abort', cancelTask));
    if (!result) throw new CanceledError();

    const { status, headers } = result;
    const response = { status, statusText: '', headers, config, data: null };
    if (status === HttpStatusCode.Ok) return response;
    throw new AxiosError(
      `Download failed with status ${status}`,
      AxiosError.ERR_BAD_RESPONSE,
      config,
      null,
      {
        ...response,
        data: await file.text(),
      },
    );
  };
}

/** Streams a response to the cache. Only a complete file is kept. */
export async function downloadFile(
  metadata: FileMetadata,
  sendRequest: DownloadRequest,
  signal: AbortSignal,
): Promise<DeliverFile> {
  const partialFile = getExportFile(`${randomUUID()}.part`);
  try {
    await sendRequest({ signal, adapter: createFileAdapter(partialFile, signal) });
  } catch (error) {
    if (partialFile.exists) partialFile.delete();
    throw error;
  }
  const completeFile = getExportFile(metadata.name);
  if (completeFile.exists) completeFile.delete();
  partialFile.move(completeFile);
  return () => shareFile(completeFile, metadata);
}
