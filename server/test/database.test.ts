import { describe, expect, it, onTestFinished } from 'vitest';
import { escapeGlobPath, openDatabase } from '../src/db/database.js';
import {
  createSubscriptionsRepository,
  type Subscription,
} from '../src/db/repositories/subscriptions.repository.js';
import { createUsersRepository } from '../src/db/repositories/users.repository.js';
import { DAY_MS } from '../src/time.js';
import { receiveCode, setUpAccount } from './support/accounts.js';
import { EMAIL, getEntitlement, OTHER_EMAIL } from './support/requests.js';
import { createTemporaryPath } from './support/temporary-path.js';
import { advanceClock, buildTestApp } from './support/test-app.js';

const DOWNGRADE_SQL = `
  DROP TABLE subscriptions;
  DROP TABLE replaced_subscriptions;
  DELETE FROM schemaversion WHERE version > 2;
`;

async function openTestDatabase(path: string) {
  const database = await openDatabase(path);
  onTestFinished(() => void database.close());
  return database;
}

/** Creates a database file with one session and one unused code for OTHER_EMAIL. */
async function setUpDatabase() {
  const databasePath = createTemporaryPath();
  const { app, session } = await setUpAccount({ databasePath });
  const code = await receiveCode(app, OTHER_EMAIL);
  const database = await openTestDatabase(databasePath);
  const readSignInValues = () =>
    ['sessions', 'sign_in_codes', 'counters'].flatMap(table =>
      database.prepare(`SELECT * FROM ${table}`).raw().all().flat(),
    );
  return { databasePath, database, session, code, readSignInValues };
}

describe('migrations', () => {
  it('upgrade an older database and keep its accounts', async () => {
    const { databasePath, database, session } = await setUpDatabase();
    database.exec(DOWNGRADE_SQL);

    const app = await buildTestApp({ databasePath });

    expect((await getEntitlement(app, session)).userId).toBe(session.userId);
  });

  it('run again after a failure to record the version', async () => {
    const { databasePath, database, session } = await setUpDatabase();
    database.exec(`
      ${DOWNGRADE_SQL}
      CREATE TRIGGER fail_insert BEFORE INSERT ON schemaversion
      BEGIN SELECT RAISE(ABORT, 'Simulated failure'); END;
    `);
    await expect(openDatabase(databasePath)).rejects.toThrow('Simulated');
    database.exec('DROP TRIGGER fail_insert');

    const app = await buildTestApp({ databasePath });

    expect((await getEntitlement(app, session)).userId).toBe(session.userId);
  });

  it('are located by a pattern that escapes the directory name', () => {
    expect(escapeGlobPath('/apps/api [2]')).toBe('/apps/api \\[2\\]');
  });

  it('refuse a database whose applied migration differs from its file', async () => {
    const { databasePath, database } = await setUpDatabase();
    database.exec("UPDATE schemaversion SET md5 = 'edited' WHERE version = 1");

    await expect(openDatabase(databasePath)).rejects.toThrow(
      'MD5 checksum failed',
    );
  });
});

describe('stored data', () => {
  it('holds no token, code or unverified address in clear text', async () => {
    const { session, code, readSignInValues } = await setUpDatabase();

    const words = readSignInValues().join(':').split(':');

    for (const secret of [session.token, code, OTHER_EMAIL]) {
      expect(words).not.toContain(secret);
    }
  });

  it('is purged of expired rows at start', async () => {
    const { databasePath, readSignInValues } = await setUpDatabase();
    advanceClock(365 * DAY_MS);

    await buildTestApp({ databasePath });

    expect(readSignInValues()).toEqual([]);
  });

  it("keeps a subscription's state when an earlier store request finishes later", async () => {
    const database = await openTestDatabase(':memory:');
    createUsersRepository(database).insertUser('user', EMAIL);
    const subscriptions = createSubscriptionsRepository(database);
    const refunded: Subscription = {
      store: 'app_store',
      id: '1',
      userId: 'user',
      status: 'canceled',
      currentPeriodEnd: 1,
      checkedAtMs: 2,
    };

    subscriptions.saveSubscription(refunded);
    subscriptions.saveSubscription({
      ...refunded,
      status: 'active',
      checkedAtMs: 1,
    });

    expect(subscriptions.listSubscriptions('user')).toEqual([refunded]);
  });
});
