import { onTestFinished, vi } from 'vitest';
import { startFakes } from '../../dev/fakes.js';
import { buildApp } from '../../src/app.js';
import type { Config } from '../../src/config.js';
import type { App } from '../../src/routes/types.js';
import { compilersFactory } from './schema-compilers.js';

/** Shared by the tests of one worker, and stopped with it. */
export const fakes = await startFakes();

/** What the apps of the current test have logged. */
export const logLines: string[] = [];

/** Builds the real app on `fakes`, with an empty database and the default limits. */
export async function buildTestApp(overrides?: Partial<Config>): Promise<App> {
  const stream = { write: (line: string) => logLines.push(line) };
  const app = await buildApp(
    { ...fakes.config, ...overrides },
    { level: 'trace', stream },
  );
  app.setSchemaController({ compilersFactory });
  onTestFinished(() => app.close());
  return app;
}

export function advanceClock(durationMs: number): void {
  vi.setSystemTime(Date.now() + durationMs);
}

export function getErrorLogLines(): string[] {
  return logLines.filter(line => line.includes('"level":50'));
}
