import {
  assertByteLimit,
  type ExternalFile,
  type FileExchange,
  type OutgoingFile,
} from '@Services/FileExchange/fileExchange';
import { convertToBytes, convertToText, type FileContent } from './fakeFileTree';
import { createUrlSource } from './urlSource';

export interface FakeExternalFile {
  name: string;
  content: FileContent;
  /** Overrides the reported size, so that a test of the byte limit needs no large content. */
  byteCount?: number;
}

export interface FakeFileExchange extends FileExchange {
  readonly sharedFiles: OutgoingFile[];
  /** The name of each file whose temporary copy was deleted. */
  readonly deletedCopyNames: string[];
  /** Sets what the document picker returns. Null, the default, cancels it. */
  setPickedFile: (file: FakeExternalFile | null) => void;
  /** Opens `file` from another app. With no subscriber yet, it becomes the launch URL. */
  receiveFile: (file: FakeExternalFile) => void;
}

export function createFakeFileExchange(): FakeFileExchange {
  const sharedFiles: OutgoingFile[] = [];
  const deletedCopyNames: string[] = [];
  const filesByUrl = new Map<string, FakeExternalFile>();
  const { subscribeToUrls, emitUrl } = createUrlSource();
  let pickedFile: FakeExternalFile | null = null;

  function openFile(
    { name, content, byteCount }: FakeExternalFile,
    maxBytes: number,
  ): ExternalFile {
    assertByteLimit(byteCount ?? convertToBytes(content).length, maxBytes);
    return {
      name,
      readText: async () => convertToText(content),
      readBytes: async () => convertToBytes(content),
      deleteTemporaryCopy: async () => {
        deletedCopyNames.push(name);
      },
    };
  }

  return {
    sharedFiles,
    deletedCopyNames,
    shareFile: async (file) => {
      sharedFiles.push(file);
    },
    pickFile: async (maxBytes) => pickedFile && openFile(pickedFile, maxBytes),
    subscribeToFileUrls: subscribeToUrls,
    openFileUrl: async (url, maxBytes) => {
      const file = filesByUrl.get(url);
      if (!file) throw new Error(`No fake file: url="${url}"`);
      return openFile(file, maxBytes);
    },
    setPickedFile: (file) => {
      pickedFile = file;
    },
    receiveFile: (file) => {
      const url = `content://fake/${filesByUrl.size}`;
      filesByUrl.set(url, file);
      emitUrl(url);
    },
  };
}
