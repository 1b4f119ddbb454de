import { joinPath } from '@Domain/path';
import type { FileStore } from '@Services/Storage/fileStore';
import uuid from 'react-native-uuid';

/** A flat directory in app storage. It reads as empty until the first write creates it. */
export interface PrivateDirectory {
  listNames: () => Promise<string[]>;
  hasFile: (name: string) => Promise<boolean>;
  readText: (name: string) => Promise<string>;
  readBytes: (name: string) => Promise<Uint8Array>;
  writeText: (name: string, text: string) => Promise<void>;
  writeBytes: (name: string, bytes: Uint8Array) => Promise<void>;
  renameFile: (name: string, newName: string) => Promise<void>;
  deleteFile: (name: string) => Promise<void>;
}

/** Maps any text, such as a list id or a path, to a short name that is safe as a file name. */
export function toHashedName(text: string): string {
  return String(uuid.v5(text, uuid.URL));
}

export function openPrivateDirectory(files: FileStore, path: string): PrivateDirectory {
  return {
    listNames: async () => {
      if ((await files.getEntry(path)) === null) return [];
      return (await files.listDirectory(path)).map((entry) => entry.name);
    },
    hasFile: async (name) => (await files.getEntry(joinPath(path, name))) !== null,
    readText: (name) => files.readText(joinPath(path, name)),
    readBytes: (name) => files.readBytes(joinPath(path, name)),
    writeText: async (name, text) => {
      await files.createDirectory(path);
      await files.writeText(joinPath(path, name), text);
    },
    writeBytes: async (name, bytes) => {
      await files.createDirectory(path);
      await files.writeBytes(joinPath(path, name), bytes);
    },
    renameFile: (name, newName) => files.moveEntry(joinPath(path, name), joinPath(path, newName)),
    deleteFile: (name) => files.deleteFile(joinPath(path, name)),
  };
}
