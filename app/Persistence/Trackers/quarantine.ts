import { joinPath } from '@Domain/path';
import type { FileStore } from '@Services/Storage/fileStore';
import { openPrivateDirectory } from '../AppStorage/privateDirectory';
import type { ArchivedFile } from '../Archive/archiveFormat';

/** Holds the unreadable tracker files that a restore replaced, in app storage and in an export. */
const DIRECTORY_PATH = 'unreadable';

export async function quarantineFile(privateFiles: FileStore, fileName: string): Promise<void> {
  await privateFiles.createDirectory(DIRECTORY_PATH);
  await privateFiles.moveEntry(fileName, joinPath(DIRECTORY_PATH, `${Date.now()}_${fileName}`));
}

export async function readQuarantinedFiles(privateFiles: FileStore): Promise<ArchivedFile[]> {
  const directory = openPrivateDirectory(privateFiles, DIRECTORY_PATH);
  return Promise.all(
    (await directory.listNames()).map(async (name) => ({
      path: joinPath(DIRECTORY_PATH, name),
      bytes: await directory.readBytes(name),
    })),
  );
}
