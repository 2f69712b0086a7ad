// A replacement for expo-file-system/legacy, whose downloads stay pending until a test ends them.

import { File } from './memoryFileSystem';

export const downloadTasks = [];

export const FileSystemSessionType = { BACKGROUND: 0, FOREGROUND: 1 };

export function createDownloadResumable(url, fileUri, { headers }) {
  const file = new File(fileUri);
  let resolveDownload;
  let rejectDownload;
  const result = new Promise((resolve, reject) => {
    resolveDownload = resolve;
    rejectDownload = reject;
  });
  const task = {
    url: new URL(url),
    headers,
    downloadAsync() {
      file.write(Buffer.from('partial content'));
      return result;
    },
    // The native modules resolve a canceled download with null.
    cancelAsync: jest.fn(async () => resolveDownload(null)),
    completeDownload(status, body) {
      file.write(Buffer.from(body));
      resolveDownload({ uri: fileUri, status, headers: {} });
    },
    failDownload: () => rejectDownload(new Error('unexpected end of stream')),
  };
  downloadTasks.push(task);
  return task;
}
