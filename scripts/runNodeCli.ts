import { spawnSync } from 'node:child_process';

/** Runs a package's command-line entry with Node. Exits this process if the command fails. */
export function runNodeCli(entryModule: string, args: string[], env: Record<string, string>): void {
  const { status } = spawnSync(process.execPath, [require.resolve(entryModule), ...args], {
    stdio: 'inherit',
    env: { ...process.env, ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}

/** Runs Expo CLI without network access or telemetry. */
export function runExpo(args: string[]): void {
  runNodeCli('expo/bin/cli', args, { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' });
}
