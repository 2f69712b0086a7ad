/** A browser saves downloads outside the app, so there is nothing to delete. */
export async function deleteExportedFiles(): Promise<void> {}
