import { chmodSync, readFileSync, statSync } from 'node:fs';
import { describe, expect, it, onTestFinished } from 'vitest';
import { DATABASE_FILE_SUFFIXES, openDatabase } from '../src/db/database.js';
import { createCountersRepository } from '../src/db/repositories/counters.repository.js';
import {
  createSubscriptionsRepository,
  type Subscription,
} from '../src/db/repositories/subscriptions.repository.js';
import { createUsersRepository } from '../src/db/repositories/users.repository.js';
import { DAY_MS } from '../src/time.js';
import {
  buySubscription,
  receiveCode,
  setUpAccount,
  setUpSubscriber,
} from './support/accounts.js';
import {
  deleteAccount,
  EMAIL,
  OTHER_EMAIL,
  requestRoute,
  submitPurchase,
} from './support/requests.js';
import {
  createTemporaryPath,
  writeTemporaryFile,
} from './support/temporary-path.js';
import { advanceClock, buildTestApp } from './support/test-app.js';

async function openTestDatabase(path: string) {
  const database = await openDatabase(path);
  onTestFinished(() => void database.close());
  return database;
}

/** Creates a database file with a session, an unused code for OTHER_EMAIL and budget counters. */
async function setUpDatabase() {
  const databasePath = createTemporaryPath();
  const { app, session } = await setUpAccount({ databasePath });
  const code = await receiveCode(app, OTHER_EMAIL);
  await requestRoute(app);
  const database = await openTestDatabase(databasePath);
  const readExpiringValues = () =>
    ['sessions', 'email_codes', 'counters'].flatMap(table =>
      database.prepare(`SELECT * FROM ${table}`).raw().all().flat(),
    );
  return { databasePath, session, code, readExpiringValues };
}

describe('the database', () => {
  it('has files that only their owner can read', async () => {
    const { databasePath } = await setUpDatabase();

    const modes = DATABASE_FILE_SUFFIXES.map(
      suffix => statSync(databasePath + suffix).mode & 0o777,
    );

    expect(modes).toEqual([0o600, 0o600, 0o600]);
  });

  it('does not change the mode of a file that is not a database', async () => {
    const path = writeTemporaryFile('other content');
    chmodSync(path, 0o644);

    await expect(openDatabase(path)).rejects.toThrow('not a database');

    expect(statSync(path).mode & 0o777).toBe(0o644);
  });

  it('syncs commits to the disk, also after an unsynced write of a counter', async () => {
    const SYNCHRONOUS_FULL = 2;
    const database = await openTestDatabase(createTemporaryPath());

    createCountersRepository(database).consumeQuotas([
      { key: 'a', limit: 1, windowMs: DAY_MS },
    ]);

    expect(database.pragma('synchronous', { simple: true })).toBe(
      SYNCHRONOUS_FULL,
    );
  });

  it.each([
    ['is not a database', ''],
    ['is under a file', '/database'],
  ])(
    'is named as DATABASE_PATH in the error when it %s',
    async (_fault, suffix) => {
      const databasePath = writeTemporaryFile('other content') + suffix;

      await expect(buildTestApp({ databasePath })).rejects.toThrow(
        'DATABASE_PATH',
      );
    },
  );
});

describe('stored data', () => {
  it('of a deleted account is in no file', async () => {
    const databasePath = createTemporaryPath();
    const { app, session, purchase } = await setUpSubscriber('play_store', {
      databasePath,
    });
    const replacement = await buySubscription('play_store', session.userId, {
      recordOverrides: { linkedPurchaseToken: purchase.id },
    });
    await submitPurchase(app, session, replacement);

    await deleteAccount(app, session);

    const bytes = Buffer.concat(
      DATABASE_FILE_SUFFIXES.map(suffix => readFileSync(databasePath + suffix)),
    );
    const values = [EMAIL, session.userId, purchase.id, replacement.id];
    expect(values.filter(value => bytes.includes(value))).toEqual([]);
  });

  it('holds no token, code, unverified email address or IP address in clear text', async () => {
    const { session, code, readExpiringValues } = await setUpDatabase();

    const words = readExpiringValues().join(':').split(':');

    for (const secret of [session.token, code, OTHER_EMAIL, '127.0.0.1']) {
      expect(words).not.toContain(secret);
    }
  });

  it('is purged of expired rows at start', async () => {
    const { databasePath, readExpiringValues } = await setUpDatabase();
    advanceClock(365 * DAY_MS);

    await buildTestApp({ databasePath });

    expect(readExpiringValues()).toEqual([]);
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
      periodEndMs: 1,
      graceEndMs: null,
      willRenew: false,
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
