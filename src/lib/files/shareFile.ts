import type { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileMetadata } from './types';

/** Opens the share sheet. `file` must stay in the cache, since the chosen app may read it later. */
export function shareFile(file: File, { name, type }: FileMetadata): Promise<void> {
  return shareAsync(file.uri, { mimeType: type.mimeType, UTI: type.uti, dialogTitle: name });
}
