import { Directory, File, Paths } from 'expo-file-system';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/** Returns a reference to `name` in the directory that a sign-out deletes. */
export function getExportFile(name: string): File {
  const directory = getExportDirectory();
  directory.create({ idempotent: true });
  return new File(directory, name);
}

export async function deleteExportedFiles(): Promise<void> {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}
