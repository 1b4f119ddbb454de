import { test } from 'node:test';

/** Node's test runner reports the result and sets the exit code; its promise never rejects. */
export function addCheck(name: string, runAssertions: () => void): void {
  void test(name, runAssertions);
}
