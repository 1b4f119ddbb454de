// Replaces expo-file-system and expo-file-system/legacy, with each platform's behavior.
import { APP_GROUP_ID } from '@Constants/appConfig';
import fs from 'node:fs';
import { Platform } from 'react-native';
import { deviceDisk, getSandboxPath, writeAtomically, writeInPlace } from './deviceDisk';

/** The content behind each `content:` URI. */
export const bytesByContentUri = new Map<string, Uint8Array>();

function getPath(uri: string) {
  if (Platform.OS === 'android' && /[[\]|]/.test(uri)) throw new Error(`Illegal character: ${uri}`);
  return decodeURIComponent(uri.replace('file://', '').replace(/[?#].*/, ''));
}

function readBuffer(uri: string) {
  return Buffer.from(bytesByContentUri.get(uri) ?? fs.readFileSync(getPath(uri)));
}

export class File {
  constructor(readonly uri: string) {}

  get size() {
    return readBuffer(this.uri).length;
  }

  async text() {
    return readBuffer(this.uri).toString();
  }

  async bytes() {
    return new Uint8Array(readBuffer(this.uri));
  }

  write(content: string | Uint8Array) {
    fs.writeFileSync(getPath(this.uri), content);
  }
}

export class Directory {
  static pickDirectoryAsync = jest.fn();

  constructor(readonly uri: string) {}

  get exists() {
    return fs.existsSync(getPath(this.uri)) && fs.statSync(getPath(this.uri)).isDirectory();
  }

  create() {
    fs.mkdirSync(getPath(this.uri));
  }
}

function getSandboxDirectory(name: string) {
  return new Directory(`file://${getSandboxPath(name)}/`);
}

export const Paths = {
  get document() {
    return getSandboxDirectory('Documents');
  },
  get cache() {
    return getSandboxDirectory('Caches');
  },
  get appleSharedContainers() {
    return Platform.OS === 'ios' ? { [APP_GROUP_ID]: getSandboxDirectory('AppGroup') } : {};
  },
  get availableDiskSpace() {
    return deviceDisk.isFull ? 0 : Number.MAX_SAFE_INTEGER;
  },
};

export async function getInfoAsync(uri: string) {
  if (!fs.existsSync(getPath(uri))) return { exists: false, isDirectory: false };
  const stats = fs.statSync(getPath(uri));
  const modificationTime = stats.mtimeMs / 1000;
  return { exists: true, isDirectory: stats.isDirectory(), size: stats.size, modificationTime };
}

export async function readDirectoryAsync(uri: string) {
  return fs.readdirSync(getPath(uri));
}

export async function makeDirectoryAsync(uri: string, { intermediates = false } = {}) {
  await deviceDisk.steps.runStep(() => fs.mkdirSync(getPath(uri), { recursive: intermediates }));
}

export async function deleteAsync(uri: string, { idempotent = false } = {}) {
  await deviceDisk.steps.runStep(() =>
    fs.rmSync(getPath(uri), { recursive: true, force: idempotent }),
  );
}

export async function moveAsync({ from, to }: { from: string; to: string }) {
  if (Platform.OS === 'ios') await deleteAsync(to, { idempotent: true });
  await deviceDisk.steps.runStep(() => fs.renameSync(getPath(from), getPath(to)));
}

export async function writeAsStringAsync(
  uri: string,
  text: string,
  options?: { encoding: 'base64' },
) {
  const writeFile = Platform.OS === 'ios' ? writeAtomically : writeInPlace;
  await writeFile(getPath(uri), Buffer.from(text, options?.encoding), new Error('Not writable'));
}
