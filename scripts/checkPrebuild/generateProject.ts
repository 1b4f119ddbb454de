import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

const REPOSITORY_DIRECTORY = path.join(__dirname, '../..');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins', 'targets'];
const EXPO_ENVIRONMENT = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Paths are relative to the generated project. */
export interface GeneratedProject {
  resolvePath: (filePath: string) => string;
  readText: (filePath: string) => string;
  assertFileExists: (filePath: string) => void;
  assertFileContains: (filePath: string, expectedText: string) => void;
  assertLocalModulesLinked: (platform: 'android' | 'apple', moduleNames: string[]) => void;
}

export function generateProject(projectDirectory: string): GeneratedProject {
  const resolvePath = (filePath: string): string => path.join(projectDirectory, filePath);
  const readText = (filePath: string): string => readFileSync(resolvePath(filePath), 'utf8');

  function runCommand(commandName: string, commandArguments: string[]): string {
    const scriptPath = resolvePath(`node_modules/expo/bin/${commandName}`);
    return execFileSync(process.execPath, [scriptPath, ...commandArguments], {
      cwd: projectDirectory,
      env: { ...process.env, ...EXPO_ENVIRONMENT },
      encoding: 'utf8',
    });
  }

  for (const inputPath of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_DIRECTORY, inputPath), resolvePath(inputPath), { recursive: true });
  }
  symlinkSync(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    resolvePath('node_modules'),
    'junction',
  );
  runCommand('cli', ['prebuild', '--no-install']);

  return {
    resolvePath,
    readText,
    assertFileExists: (filePath) =>
      assert.ok(existsSync(resolvePath(filePath)), `${filePath} does not exist`),
    assertFileContains: (filePath, expectedText) =>
      assert.ok(readText(filePath).includes(expectedText), `${filePath} lacks ${expectedText}`),
    assertLocalModulesLinked: (platform, moduleNames) => {
      const json = runCommand('autolinking', ['resolve', '--json', '--platform', platform]);
      const { modules } = JSON.parse(json) as { modules: { packageName: string }[] };
      for (const moduleName of moduleNames) {
        const isLinked = modules.some(({ packageName }) => packageName === moduleName);
        assert.ok(isLinked, `modules/${moduleName} is not autolinked for ${platform}`);
      }
    },
  };
}
