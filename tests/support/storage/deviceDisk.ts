import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createStepRunner } from '../../../dev/stepRunner';

const SANDBOX_DIRECTORIES = ['Documents', 'Caches', 'AppGroup'];

function createDefaults() {
  return { rootPath: '', sandboxName: 'sandbox', isFull: false, steps: createStepRunner() };
}

/** The real temporary directory that stands in for the phone's disk. */
export const deviceDisk = createDefaults();

export function getDiskPath(...segments: string[]) {
  return path.join(deviceDisk.rootPath, ...segments);
}

export function getSandboxPath(...segments: string[]) {
  return getDiskPath(deviceDisk.sandboxName, ...segments);
}

/** Gives the app's containers a new absolute path, as an iOS update does. */
export function relocateSandbox() {
  fs.renameSync(getSandboxPath(), getDiskPath('relocated'));
  deviceDisk.sandboxName = 'relocated';
}

export function putDiskFile(filePath: string, content: string | Uint8Array) {
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, content);
}

export async function writeInPlace(filePath: string, bytes: Uint8Array, diskFullError: Error) {
  await deviceDisk.steps.runStep(() => fs.writeFileSync(filePath, ''));
  await deviceDisk.steps.runStep(() =>
    fs.writeFileSync(filePath, bytes.slice(0, bytes.length / 2)),
  );
  if (deviceDisk.isFull) throw diskFullError;
  await deviceDisk.steps.runStep(() => fs.writeFileSync(filePath, bytes));
}

/** Foundation's `.atomic` option: an auxiliary file, then a rename. */
export async function writeAtomically(filePath: string, bytes: Uint8Array, diskFullError: Error) {
  await writeInPlace(getDiskPath('auxiliary'), bytes, diskFullError);
  await deviceDisk.steps.runStep(() => fs.renameSync(getDiskPath('auxiliary'), filePath));
}

export function createCodedError(code: string) {
  return Object.assign(new Error(code), { code });
}

/** Gives each test of the calling file an empty disk. */
export function setUpDeviceDisk() {
  beforeEach(() => {
    const rootPath = fs.mkdtempSync(path.join(os.tmpdir(), 'sheaf-'));
    Object.assign(deviceDisk, createDefaults(), { rootPath });
    for (const name of SANDBOX_DIRECTORIES) fs.mkdirSync(getSandboxPath(name), { recursive: true });
  });
  afterEach(() => fs.rmSync(deviceDisk.rootPath, { recursive: true }));
}
