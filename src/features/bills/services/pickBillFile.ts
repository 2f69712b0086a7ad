import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { MAX_IMPORT_BYTES } from '@watthall/core/bills/schemas';

export interface BillFile {
  name: string;
  /** Differs for each pick, also of the same file. */
  uri: string;
  /** Null for a file above `MAX_IMPORT_BYTES`, which is not read. */
  bytes: ArrayBuffer | null;
}

/** Resolves to null if the user cancels. */
export async function pickBillFile(): Promise<BillFile | null> {
  // There is no type filter, because Android's file providers disagree on the MIME type of CSV.
  const { assets } = await getDocumentAsync({ base64: false });
  const asset = assets?.[0];
  if (!asset) return null;
  const { name, uri } = asset;
  // `asset.file` is set only in the browser.
  const file = asset.file ?? new File(uri);
  const bytes = file.size > MAX_IMPORT_BYTES ? null : await file.arrayBuffer();
  return { name, uri, bytes };
}
