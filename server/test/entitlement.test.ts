import type { RouteHandlerMethod } from 'fastify';
import { describe, expect, it } from 'vitest';
import { PERIOD_MS } from '../dev/stores/subscription-repository.js';
import type { Config } from '../src/config.js';
import type { Store } from '../src/schemas/billing.schemas.js';
import {
  buySubscription,
  setUpAccount,
  setUpSubscriber,
  STORES,
} from './support/accounts.js';
import {
  deleteAccount,
  expectError,
  getEntitlement,
  submitPurchase,
} from './support/requests.js';
import { neverRespond, respondWithStatus, startStub } from './support/stubs.js';
import { createTemporaryPath } from './support/temporary-path.js';
import { advanceClock, buildTestApp, fakes } from './support/test-app.js';

/** Sets up a subscriber, then restarts the app with both stores answering through `handler`. */
async function setUpStoreFault(
  store: Store,
  handler: RouteHandlerMethod,
  overrides?: Partial<Config>,
) {
  const databasePath = createTemporaryPath();
  const subscriber = await setUpSubscriber(store, { databasePath });
  const url = await startStub(handler);
  const app = await buildTestApp({
    databasePath,
    appStore: { ...fakes.config.appStore, productionUrl: url, sandboxUrl: url },
    playStore: { ...fakes.config.playStore, apiUrl: url },
    ...overrides,
  });
  return { ...subscriber, app };
}

describe.each(STORES)('notifications from %s', store => {
  const { createNotification } = fakes.stores[store];

  it.each([
    ['active', 'active'],
    ['past_due', 'past_due'],
    ['ended', 'canceled'],
    ['refunded', 'canceled'],
  ] as const)('apply the store state %s as %s', async (state, status) => {
    const { app, session, purchase } = await setUpSubscriber(store);
    advanceClock(PERIOD_MS / 2);
    const changed = fakes.subscriptions.changeState(purchase, state);

    await app.inject(await createNotification(changed));

    expect(await getEntitlement(app, session)).toMatchObject({
      status,
      currentPeriodEnd: new Date(changed.periodEndMs).toISOString(),
    });
  });

  it('entitle a buyer whose app never sent the receipt', async () => {
    const { app, session } = await setUpAccount();

    await app.inject(
      await createNotification(await buySubscription(store, session.userId)),
    );

    expect((await getEntitlement(app, session)).status).toBe('active');
  });

  it('leave the latest state when duplicated and out of order', async () => {
    const { app, session, purchase } = await setUpSubscriber(store);
    const renewal = await createNotification(purchase);
    const refund = await createNotification(
      fakes.subscriptions.changeState(purchase, 'refunded'),
    );

    for (const notification of [refund, refund, renewal]) {
      expect((await app.inject(notification)).statusCode).toBe(204);
    }

    expect((await getEntitlement(app, session)).status).toBe('canceled');
  });

  it('are accepted after the account was deleted', async () => {
    const { app, session, purchase } = await setUpSubscriber(store);
    await deleteAccount(app, session);

    expect(
      (await app.inject(await createNotification(purchase))).statusCode,
    ).toBe(204);
  });

  it('fail during a store outage, so that the store delivers them again', async () => {
    const { app, purchase } = await setUpStoreFault(
      store,
      respondWithStatus(503),
    );

    expectError(
      await app.inject(await createNotification(purchase)),
      502,
      'upstream_failed',
    );
  });
});

describe.each(STORES)('a subscription in %s', store => {
  it('is read again from the store once its period has ended', async () => {
    const { app, session, purchase } = await setUpSubscriber(store);
    advanceClock(PERIOD_MS);

    const { currentPeriodEnd } = await getEntitlement(app, session);

    expect(currentPeriodEnd).toBe(
      new Date(purchase.periodEndMs + PERIOD_MS).toISOString(),
    );
  });

  it('is not read from the store during its period', async () => {
    const { app, session, purchase } = await setUpSubscriber(store);
    fakes.subscriptions.changeState(purchase, 'ended');
    advanceClock(PERIOD_MS - 1);

    expect((await getEntitlement(app, session)).status).toBe('active');
  });

  it('is unchanged by a store outage', async () => {
    const { app, session, purchase } = await setUpStoreFault(
      store,
      respondWithStatus(503),
    );
    advanceClock(PERIOD_MS);

    expect(await getEntitlement(app, session)).toMatchObject({
      status: 'active',
      currentPeriodEnd: new Date(purchase.periodEndMs).toISOString(),
    });
  });

  it('fails verification with 504 when the store does not respond', async () => {
    const { app, session, purchase } = await setUpStoreFault(
      store,
      neverRespond,
      { upstreamTimeoutMs: 100 },
    );

    expectError(
      await submitPurchase(app, session, purchase),
      504,
      'upstream_timeout',
    );
  });
});

it('cancels an ended subscription whose token Google has discarded', async () => {
  const { app, session } = await setUpStoreFault(
    'play_store',
    respondWithStatus(410),
  );
  advanceClock(4 * PERIOD_MS);

  expect((await getEntitlement(app, session)).status).toBe('canceled');
});
