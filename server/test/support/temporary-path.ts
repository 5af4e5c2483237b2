import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** Returns an unused file path in a directory that is deleted after the test. */
export function createTemporaryPath(): string {
  const directory = mkdtempSync(join(tmpdir(), 'lunchward-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return join(directory, 'file');
}

export function writeTemporaryFile(content: string | Buffer): string {
  const path = createTemporaryPath();
  writeFileSync(path, content);
  return path;
}
