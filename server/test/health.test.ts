import Sqlite from 'better-sqlite3';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createHealthService } from '../src/services/health.service.js';
import { SECOND_MS } from '../src/time.js';
import { expectError } from './support/requests.js';
import { createTemporaryPath } from './support/temporary-path.js';
import { advanceClock, buildTestApp } from './support/test-app.js';

async function setUpWriteFailure() {
  const databasePath = createTemporaryPath();
  const app = await buildTestApp({ databasePath });
  const database = new Sqlite(databasePath);
  onTestFinished(() => void database.close());
  database.exec(`
    CREATE TRIGGER fail_write BEFORE INSERT ON health_checks
    BEGIN SELECT RAISE(ABORT, 'Simulated failure'); END;
  `);
  return { app, database };
}

describe('GET /health', () => {
  it('succeeds while the database is writable', async () => {
    const app = await buildTestApp({ databasePath: createTemporaryPath() });

    expect((await app.inject('/health')).json()).toEqual({ status: 'ok' });
  });

  it('fails while writes fail', async () => {
    const { app } = await setUpWriteFailure();

    expectError(await app.inject('/health'), 503, 'storage_unavailable');
  });

  it('recovers a second after writes do', async () => {
    const { app, database } = await setUpWriteFailure();
    await app.inject('/health');
    database.exec('DROP TRIGGER fail_write');
    advanceClock(SECOND_MS);

    expect((await app.inject('/health')).statusCode).toBe(200);
  });

  it('fails on a full disk although a small write succeeds', () => {
    const service = createHealthService({
      recordCheck: () => undefined,
      getFreeBytes: () => 0,
    });

    expect(() => service.checkStorage()).toThrow('disk is full');
  });
});
