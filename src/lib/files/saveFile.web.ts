import { MINUTE_MS } from '@watthall/core/time/durations';

import type { FileContent } from './types';

export async function saveFile({ name, type, bytes }: FileContent): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: type.mimeType }));
  link.download = name;
  link.click();
  // Safari reads the URL only after the user has allowed the download.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
}
