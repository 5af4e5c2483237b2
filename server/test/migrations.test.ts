import { readFileSync, statSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { escapeGlobPath, openDatabase } from '../src/db/database.js';
import { DAY_MS } from '../src/time.js';
import { buySubscription, signIn } from './support/accounts.js';
import {
  expectError,
  getEntitlement,
  submitPurchase,
} from './support/requests.js';
import { createTemporaryPath } from './support/temporary-path.js';
import { buildTestApp } from './support/test-app.js';

// A dump of a database that release 1.0.0 wrote.
const RELEASED_SQL = readFileSync(
  new URL('fixtures/database-003.sql', import.meta.url),
  'utf8',
);
const RELEASED_EMAIL = 'released@example.com';

function createReleasedDatabase(additionalSql = '') {
  const databasePath = createTemporaryPath();
  const database = new Sqlite(databasePath);
  onTestFinished(() => void database.close());
  // The dump inserts sessions before it creates the users table.
  database.pragma('foreign_keys = OFF');
  database.exec(RELEASED_SQL + additionalSql);
  return { databasePath, database };
}

beforeEach(() => {
  vi.setSystemTime('2027-01-09T23:00:00Z');
});

describe('a database at migration 003', () => {
  it.each([
    'SELECT * FROM users',
    'SELECT * FROM sessions',
    'SELECT store, id, user_id, status, current_period_end FROM subscriptions',
    "SELECT * FROM counters WHERE key LIKE 'budget:%'",
  ])('keeps the result of %s', async query => {
    const { databasePath, database } = createReleasedDatabase();
    const expectedRows = database.prepare(query).all();

    await buildTestApp({ databasePath });

    expect(database.prepare(query).all()).toEqual(expectedRows);
  });

  it('keeps its subscriber premium', async () => {
    const { databasePath } = createReleasedDatabase();
    const app = await buildTestApp({ databasePath });

    expect(
      await getEntitlement(app, await signIn(app, RELEASED_EMAIL)),
    ).toEqual({
      userId: '9b7d81d6-41e6-4dac-a4ba-9c45a52594d6',
      status: 'active',
      currentPeriodEnd: '2027-02-08T22:20:56.935Z',
      premiumUntil: '2027-02-15T22:20:56.935Z',
      willRenew: true,
    });
  });

  it('ends Premium with the paid period if renewal was turned off before the upgrade', async () => {
    const { id, periodEndMs } = await buySubscription('play_store', undefined, {
      state: 'canceled',
    });
    const { databasePath } = createReleasedDatabase(
      `UPDATE subscriptions SET store = 'play_store', id = '${id}', current_period_end = ${periodEndMs}`,
    );
    const app = await buildTestApp({ databasePath });

    expect(
      await getEntitlement(app, await signIn(app, RELEASED_EMAIL)),
    ).toMatchObject({
      premiumUntil: new Date(periodEndMs).toISOString(),
      willRenew: false,
    });
  });

  it('gives a past-due subscription a grace period of 3 days', async () => {
    const { databasePath } = createReleasedDatabase(
      `UPDATE subscriptions SET status = 'past_due', current_period_end = ${Date.now() - DAY_MS}, checked_at = ${Date.now()}`,
    );
    const app = await buildTestApp({ databasePath });

    const { premiumUntil } = await getEntitlement(
      app,
      await signIn(app, RELEASED_EMAIL),
    );

    expect(premiumUntil).toBe('2027-01-11T23:00:00.000Z');
  });

  it('still refuses a replaced purchase token', async () => {
    const purchase = await buySubscription('play_store');
    const { databasePath } = createReleasedDatabase(
      `INSERT INTO replaced_subscriptions VALUES ('play_store', '${purchase.id}', ${Date.now() + DAY_MS})`,
    );
    const app = await buildTestApp({ databasePath });

    expectError(
      await submitPurchase(app, await signIn(app), purchase),
      400,
      'invalid_receipt',
    );
  });

  it('is erased of accounts that were deleted before the upgrade', async () => {
    const { databasePath } = createReleasedDatabase('DELETE FROM users');
    expect(readFileSync(databasePath).includes(RELEASED_EMAIL)).toBe(true);

    await buildTestApp({ databasePath });

    expect(readFileSync(databasePath).includes(RELEASED_EMAIL)).toBe(false);
  });

  it('becomes readable by its owner only', async () => {
    const { databasePath } = createReleasedDatabase();

    await buildTestApp({ databasePath });

    expect(statSync(databasePath).mode & 0o777).toBe(0o600);
  });
});

describe('migrations', () => {
  it('run again after a failure to record the version', async () => {
    const { databasePath, database } = createReleasedDatabase(`
      CREATE TRIGGER fail_insert BEFORE INSERT ON schemaversion
      BEGIN SELECT RAISE(ABORT, 'Simulated failure'); END;
    `);
    await expect(openDatabase(databasePath)).rejects.toThrow('Simulated');
    database.exec('DROP TRIGGER fail_insert');

    const app = await buildTestApp({ databasePath });

    expect(
      (await getEntitlement(app, await signIn(app, RELEASED_EMAIL))).status,
    ).toBe('active');
  });

  it('are located by a pattern that escapes the directory name', () => {
    expect(escapeGlobPath('/apps/api [2]')).toBe('/apps/api \\[2\\]');
  });

  it('refuse a database whose applied migration differs from its file', async () => {
    const { databasePath } = createReleasedDatabase(
      "UPDATE schemaversion SET md5 = 'edited' WHERE version = 1",
    );

    await expect(openDatabase(databasePath)).rejects.toThrow(
      'MD5 checksum failed',
    );
  });
});
