import { getExportFile } from './exportedFiles';
import { shareFile } from './shareFile';
import type { FileContent } from './types';

/** Writes `content` to the cache and opens the share sheet. */
export async function saveFile(content: FileContent): Promise<void> {
  const file = getExportFile(content.name);
  file.create({ overwrite: true });
  file.write(content.bytes);
  await shareFile(file, content);
}
