export interface FileType {
  mimeType: string;
  /** The Uniform Type Identifier, by which iOS chooses the apps on its share sheet. */
  uti: string;
}

export const CSV_FILE_TYPE: FileType = {
  mimeType: 'text/csv',
  uti: 'public.comma-separated-values-text',
};

export interface FileContent {
  name: string;
  type: FileType;
  bytes: Uint8Array<ArrayBuffer>;
}
