import type { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileMetadata } from './types';

/**
 * Opens the share sheet. `file` must stay in the cache, since the chosen app may read it later.
 * On iOS, canceling inside that app leaves the promise pending, so no busy state may depend on it.
 */
export function shareFile(file: File, { name, type }: FileMetadata): Promise<void> {
  return shareAsync(file.uri, { mimeType: type.mimeType, UTI: type.uti, dialogTitle: name });
}
