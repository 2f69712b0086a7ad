import type { AxiosRequestConfig, AxiosResponse } from 'axios';

export interface FileType {
  mimeType: string;
  /** The Uniform Type Identifier, by which iOS chooses the apps on its share sheet. */
  uti: string;
}

export const CSV_FILE_TYPE: FileType = {
  mimeType: 'text/csv',
  uti: 'public.comma-separated-values-text',
};

export const ZIP_FILE_TYPE: FileType = { mimeType: 'application/zip', uti: 'public.zip-archive' };

export interface FileMetadata {
  name: string;
  type: FileType;
}

/** Sends a download's request with the transport options that the platform needs. */
export type DownloadRequest = (
  options: Pick<AxiosRequestConfig, 'adapter' | 'responseType' | 'signal' | 'timeout'>,
) => Promise<AxiosResponse<ArrayBuffer>>;

/** Hands a downloaded file to the share sheet, or to the browser's downloads. */
export type DeliverFile = () => Promise<void>;

export interface FileContent extends FileMetadata {
  bytes: Uint8Array<ArrayBuffer>;
}
