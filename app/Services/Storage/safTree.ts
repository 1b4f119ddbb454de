import { getBaseName, getParentPath, isWithinDirectory, ROOT_PATH } from '@Domain/path';
import type {
  AndroidModule,
  SafDocument,
} from '../../../modules/document-storage/src/androidModule';
import { FileStoreError } from './fileStore';

const LOADING_POLL_INTERVAL_MS = 500;
const MAX_LOADING_POLL_COUNT = 20;

/** Resolves paths to the documents of a Storage Access Framework tree. */
export interface SafTree {
  listChildren: (directoryPath: string) => Promise<SafDocument[]>;
  findDocument: (path: string) => Promise<SafDocument | null>;
  requireDocument: (path: string) => Promise<SafDocument>;
  /** Call after a move or a delete: a document's URI can outlive its path. */
  evictPath: (path: string) => void;
}

export function createSafTree(native: AndroidModule, treeUri: string): SafTree {
  // A child's URI is known only from a listing. Without this cache, each read would list again.
  const urisByDirectory = new Map<string, Map<string, string>>();

  async function waitForListing(uri: string): Promise<SafDocument[]> {
    for (let pollCount = 0; pollCount < MAX_LOADING_POLL_COUNT; pollCount += 1) {
      const { documents, isLoading, errorMessage } = await native.listChildren(uri);
      if (errorMessage) throw new Error(`The provider reported an error: ${errorMessage}`);
      if (!isLoading) return documents;
      await new Promise((resolve) => setTimeout(resolve, LOADING_POLL_INTERVAL_MS));
    }
    throw new Error(`The listing is still loading: pollCount=${MAX_LOADING_POLL_COUNT}`);
  }

  async function listChildren(directoryPath: string): Promise<SafDocument[]> {
    const { uri } = await requireDocument(directoryPath);
    const documents = await waitForListing(uri).catch((cause: unknown) => {
      throw new FileStoreError('unavailable', directoryPath, { cause });
    });
    urisByDirectory.set(directoryPath, new Map(documents.map((child) => [child.name, child.uri])));
    return documents;
  }

  async function findCachedDocument(path: string): Promise<SafDocument | null> {
    const uri = urisByDirectory.get(getParentPath(path))?.get(getBaseName(path));
    if (!uri) return null;
    // A rejection can mean "deleted" or "unreachable". The listing that follows a miss decides.
    const document = await native.getDocument(uri).catch(() => null);
    return document?.name === getBaseName(path) ? document : null;
  }

  async function getRootDocument(): Promise<SafDocument> {
    try {
      return await native.getDocument(native.getRootUri(treeUri));
    } catch (cause) {
      throw new FileStoreError('unavailable', ROOT_PATH, { cause });
    }
  }

  async function findDocument(path: string): Promise<SafDocument | null> {
    if (path === ROOT_PATH) return getRootDocument();
    const cachedDocument = await findCachedDocument(path);
    if (cachedDocument) return cachedDocument;
    const parent = await findDocument(getParentPath(path));
    if (!parent?.isDirectory) return null;
    const siblings = await listChildren(getParentPath(path));
    return siblings.findLast(({ name }) => name === getBaseName(path)) ?? null;
  }

  async function requireDocument(path: string): Promise<SafDocument> {
    const document = await findDocument(path);
    if (!document) throw new FileStoreError('notFound', path);
    return document;
  }

  function evictPath(path: string): void {
    urisByDirectory.get(getParentPath(path))?.delete(getBaseName(path));
    for (const directoryPath of urisByDirectory.keys()) {
      if (isWithinDirectory(directoryPath, path)) urisByDirectory.delete(directoryPath);
    }
  }

  return { listChildren, findDocument, requireDocument, evictPath };
}
