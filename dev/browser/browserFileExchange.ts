import {
  assertByteLimit,
  type ExternalFile,
  type OutgoingFile,
} from '@Services/FileExchange/fileExchange';
import { createFakeFileExchange, type FakeFileExchange } from '../fakeFileExchange';

function downloadFile({ name, mimeType, content }: OutgoingFile): void {
  const part = typeof content === 'string' ? content : new Uint8Array(content);
  const url = URL.createObjectURL(new Blob([part], { type: mimeType }));
  Object.assign(document.createElement('a'), { href: url, download: name }).click();
  URL.revokeObjectURL(url);
}

/** Resolves to null when the user cancels. */
function showFileDialog(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

async function pickLocalFile(maxBytes: number): Promise<ExternalFile | null> {
  const file = await showFileDialog();
  if (file === null) return null;
  assertByteLimit(file.size, maxBytes);
  return {
    name: file.name,
    readText: () => file.text(),
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    deleteTemporaryCopy: async () => {},
  };
}

/** Downloads each shared file, and opens the file dialog unless the developer menu set a file. */
export function createBrowserFileExchange(): FakeFileExchange {
  const fake = createFakeFileExchange();
  return {
    ...fake,
    shareFile: async (file) => {
      await fake.shareFile(file);
      downloadFile(file);
    },
    pickFile: async (maxBytes) => (await fake.pickFile(maxBytes)) ?? pickLocalFile(maxBytes),
  };
}
