import type { AndroidModule } from '../../../modules/document-storage/src/androidModule';
import { createCodedError, deviceDisk } from './deviceDisk';
import { bytesByContentUri } from './fileSystemMock';

export const TREE_URI = 'content://drive/tree/0';
const ROOT_URI = `${TREE_URI}/document/0`;

const DEFAULT_BEHAVIOR = {
  refusedModes: [] as string[],
  truncatingModes: ['wt', 'rwt'],
  canMove: true,
  canRename: true,
  isUnreachable: false,
  /** The number of listings that report `EXTRA_LOADING` with no rows. */
  loadingListingCount: 0,
  listingError: null as string | null,
};

export type ProviderBehavior = Partial<typeof DEFAULT_BEHAVIOR>;

/** A documents provider with opaque ids and case-insensitive names. */
export function createAndroidModuleMock(overrides: ProviderBehavior = {}) {
  const behavior = { ...DEFAULT_BEHAVIOR, ...overrides };
  const nodes = new Map([[ROOT_URI, { name: 'My Drive', isDirectory: true, parentUri: '' }]]);
  let lastId = 0;

  function requireNode(uri: string) {
    const node = nodes.get(uri);
    if (!node || behavior.isUnreachable) throw new Error('The provider returned no result');
    return node;
  }

  function buildDocument(uri: string) {
    const { name, isDirectory } = requireNode(uri);
    const { canMove, canRename } = behavior;
    const size = isDirectory ? null : (bytesByContentUri.get(uri)?.length ?? null);
    return { uri, name, isDirectory, size, modifiedAt: Date.now(), canMove, canRename };
  }

  function listDocuments(parentUri: string) {
    return [...nodes.keys()]
      .filter((uri) => requireNode(uri).parentUri === parentUri)
      .map(buildDocument);
  }

  function findUniqueName(parentUri: string, name: string) {
    const isTaken = listDocuments(parentUri).some(
      (child) => child.name.toLowerCase() === name.toLowerCase(),
    );
    return isTaken ? `${name} (1)` : name;
  }

  function overwriteStart(uri: string, bytes: Uint8Array) {
    const tail = bytesByContentUri.get(uri)?.slice(bytes.length) ?? new Uint8Array();
    return deviceDisk.steps.runStep(() => bytesByContentUri.set(uri, Buffer.concat([bytes, tail])));
  }

  const native: AndroidModule = {
    getTaskId: () => 1,
    getRootUri: () => ROOT_URI,
    getDisplayName: async (uri) => requireNode(uri).name,
    getDocument: async (uri) => buildDocument(uri),
    listChildren: async (uri) => {
      const isLoading = behavior.loadingListingCount > 0;
      behavior.loadingListingCount -= 1;
      const documents = isLoading || behavior.listingError ? [] : listDocuments(uri);
      return { documents, isLoading, errorMessage: behavior.listingError };
    },
    createDocument: async (parentUri, mimeType, requestedName) => {
      lastId += 1;
      const uri = `${TREE_URI}/document/${lastId}`;
      const name = findUniqueName(
        parentUri,
        requestedName + (mimeType === 'text/plain' ? '.txt' : ''),
      );
      await deviceDisk.steps.runStep(() => {
        nodes.set(uri, { name, isDirectory: mimeType.endsWith('/directory'), parentUri });
        bytesByContentUri.set(uri, new Uint8Array());
      });
      return uri;
    },
    renameDocument: async (uri, name) => {
      const node = requireNode(uri);
      node.name = findUniqueName(node.parentUri, name);
      return uri;
    },
    moveDocument: async (uri, _sourceParentUri, targetParentUri) => {
      requireNode(uri).parentUri = targetParentUri;
      return uri;
    },
    deleteDocument: (uri) => deviceDisk.steps.runStep(() => nodes.delete(uri)),
    writeDocument: async (uri, bytes, mode) => {
      if (behavior.refusedModes.includes(mode)) throw new Error(`Unsupported mode: ${mode}`);
      if (behavior.truncatingModes.includes(mode)) {
        await deviceDisk.steps.runStep(() => bytesByContentUri.set(uri, new Uint8Array()));
      }
      await overwriteStart(uri, bytes.slice(0, bytes.length / 2));
      if (deviceDisk.isFull) throw createCodedError('ERR_DISK_FULL');
      await overwriteStart(uri, bytes);
    },
  };
  return Object.assign(native, { behavior });
}
