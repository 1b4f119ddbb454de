import { areBytesEqual } from '@Domain/byteEquality';
import { getBaseName, getParentPath, joinPath } from '@Domain/path';
import { File } from 'expo-file-system';
import type {
  AndroidModule,
  SafDocument,
  SafWriteMode,
} from '../../../modules/document-storage/src/androidModule';
import { encodeContent, type FileDriver } from './fileDriver';
import { type FileEntry, FileStoreError } from './fileStore';
import { createSafTree } from './safTree';

const DIRECTORY_MIME_TYPE = 'vnd.android.document/directory';
// For any other type, a provider may append that type's extension to the name.
const FILE_MIME_TYPE = 'application/octet-stream';

function buildEntry({ name, isDirectory, size, modifiedAt }: SafDocument): FileEntry {
  const kind = isDirectory ? 'directory' : 'file';
  // Some providers report an unknown time as 0.
  return { name, kind, size, modifiedAt: modifiedAt || null, isDownloaded: true };
}

async function hasContent(uri: string, content: string | Uint8Array): Promise<boolean> {
  if (typeof content === 'string') return (await new File(uri).text()) === content;
  return areBytesEqual(await new File(uri).bytes(), content);
}

/** A directory picked on Android. The Storage Access Framework has no atomic replace. */
export function createSafDriver(native: AndroidModule, treeUri: string): FileDriver {
  const { listChildren, findDocument, requireDocument, evictPath } = createSafTree(native, treeUri);

  /** A provider resolves a collision, such as one that differs only in case, by altering the name. */
  async function hasName(uri: string, name: string): Promise<boolean> {
    return (await native.getDocument(uri)).name === name;
  }

  async function createDocument(path: string, mimeType: string): Promise<string> {
    const parent = await requireDocument(getParentPath(path));
    const uri = await native.createDocument(parent.uri, mimeType, getBaseName(path));
    if (await hasName(uri, getBaseName(path))) return uri;
    await native.deleteDocument(uri);
    throw new FileStoreError('alreadyExists', path);
  }

  async function createDirectory(path: string): Promise<void> {
    if (!(await findDocument(getParentPath(path)))) await createDirectory(getParentPath(path));
    await createDocument(path, DIRECTORY_MIME_TYPE);
  }

  async function readBytes(path: string): Promise<Uint8Array> {
    return new File((await requireDocument(path)).uri).bytes();
  }

  async function writeFile(path: string, content: string | Uint8Array): Promise<void> {
    const uri = (await findDocument(path))?.uri ?? (await createDocument(path, FILE_MIME_TYPE));

    async function writeAndVerify(mode: SafWriteMode): Promise<void> {
      await native.writeDocument(uri, encodeContent(content), mode);
      if (await hasContent(uri, content)) return;
      throw new Error(`The content read back differs from the content written: mode=${mode}`);
    }

    // Mode "w" may keep the old tail of the file, and some providers refuse "wt".
    await writeAndVerify('wt').catch(() => writeAndVerify('rwt'));
  }

  async function deleteEntry(path: string): Promise<void> {
    await native.deleteDocument((await requireDocument(path)).uri);
    evictPath(path);
  }

  async function renameDocument(source: SafDocument, targetPath: string): Promise<void> {
    const uri = await native.renameDocument(source.uri, getBaseName(targetPath));
    if (await hasName(uri, getBaseName(targetPath))) return;
    await native.renameDocument(uri, source.name);
    throw new FileStoreError('alreadyExists', targetPath);
  }

  async function moveByCopying(sourcePath: string, targetPath: string): Promise<void> {
    // Some cloud drives allow two children with one name; the second must not replace the first.
    if (await findDocument(targetPath)) throw new FileStoreError('alreadyExists', targetPath);
    if ((await requireDocument(sourcePath)).isDirectory) {
      await createDirectory(targetPath);
      for (const { name } of await listChildren(sourcePath)) {
        await moveEntry(joinPath(sourcePath, name), joinPath(targetPath, name));
      }
    } else {
      await writeFile(targetPath, await readBytes(sourcePath));
    }
    await deleteEntry(sourcePath);
  }

  async function moveEntry(sourcePath: string, targetPath: string): Promise<void> {
    const source = await requireDocument(sourcePath);
    const sourceParent = await requireDocument(getParentPath(sourcePath));
    const targetParent = await requireDocument(getParentPath(targetPath));
    if (source.canRename && sourceParent.uri === targetParent.uri) {
      await renameDocument(source, targetPath);
    } else if (source.canMove && source.name === getBaseName(targetPath)) {
      await native.moveDocument(source.uri, sourceParent.uri, targetParent.uri);
    } else {
      await moveByCopying(sourcePath, targetPath);
    }
    evictPath(sourcePath);
  }

  return {
    hasAtomicWrite: false,
    listDirectory: async (path) => (await listChildren(path)).map(buildEntry),
    getEntry: async (path) => {
      const document = await findDocument(path);
      return document && buildEntry(document);
    },
    readText: async (path) => new File((await requireDocument(path)).uri).text(),
    readBytes,
    writeFile,
    createDirectory,
    moveEntry,
    deleteEntry,
  };
}
