import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileContent } from './types';

/** Opens the share sheet. The file stays in the cache, since the chosen app may read it later. */
export async function saveFile({ name, type, bytes }: FileContent): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: type.mimeType, UTI: type.uti, dialogTitle: name });
}
