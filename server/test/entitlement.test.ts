import type { RouteHandlerMethod } from 'fastify';
import { describe, expect, it } from 'vitest';
import { PERIOD_MS } from '../dev/stores/subscription-repository.js';
import type { Config } from '../src/config.js';
import type { Store } from '../src/schemas/billing.schemas.js';
import { DAY_MS } from '../src/time.js';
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
import {
  advanceClock,
  buildTestApp,
  fakes,
  getErrorLogLines,
} from './support/test-app.js';

const toDateTime = (timestampMs: number) => new Date(timestampMs).toISOString();

/** Sets up a subscriber, then restarts the app with both stores responding through `handler`. */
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
    { state: 'active', status: 'active', extraDays: 7, willRenew: true },
    { state: 'canceled', status: 'active', extraDays: 0, willRenew: false },
    { state: 'past_due', status: 'past_due', extraDays: 3, willRenew: true },
    { state: 'on_hold', status: 'past_due', extraDays: null, willRenew: true },
    { state: 'ended', status: 'canceled', extraDays: null, willRenew: false },
    {
      state: 'refunded',
      status: 'canceled',
      extraDays: null,
      willRenew: false,
    },
  ] as const)(
    'apply the store state $state',
    async ({ state, status, extraDays, willRenew }) => {
      const { app, session, purchase } = await setUpSubscriber(store);
      advanceClock(PERIOD_MS / 2);
      const changed = fakes.subscriptions.changeState(purchase, state);

      await app.inject(await createNotification(changed));

      expect(await getEntitlement(app, session)).toMatchObject({
        status,
        currentPeriodEnd: toDateTime(changed.periodEndMs),
        premiumUntil:
          extraDays === null
            ? null
            : toDateTime(changed.periodEndMs + extraDays * DAY_MS),
        willRenew,
      });
    },
  );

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

    expect(currentPeriodEnd).toBe(toDateTime(purchase.periodEndMs + PERIOD_MS));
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
      currentPeriodEnd: toDateTime(purchase.periodEndMs),
    });
  });

  it('ends 7 days after the paid period if the store stays unavailable', async () => {
    const { app, session } = await setUpStoreFault(
      store,
      respondWithStatus(401),
    );
    advanceClock(PERIOD_MS + 7 * DAY_MS);

    expect(await getEntitlement(app, session)).toMatchObject({
      status: 'canceled',
      premiumUntil: null,
      willRenew: false,
    });
  });

  it('causes an error in the log when it cannot be refreshed', async () => {
    const { app, session } = await setUpStoreFault(
      store,
      respondWithStatus(401),
    );
    advanceClock(PERIOD_MS);

    await getEntitlement(app, session);

    expect(getErrorLogLines()).toEqual([
      expect.stringContaining('returned status 401'),
    ]);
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

it('prefers a subscription that grants Premium to one with a later period end', async () => {
  const { app, session, purchase } = await setUpSubscriber('app_store');
  fakes.subscriptions.changeState(purchase, 'past_due');
  await submitPurchase(app, session, purchase);
  advanceClock(DAY_MS);
  const onHold = await buySubscription('play_store', session.userId, {
    state: 'on_hold',
    periodEndMs: Date.now(),
  });

  const response = await submitPurchase(app, session, onHold);

  expect(response.json()).toMatchObject({
    premiumUntil: toDateTime(Date.now() + 2 * DAY_MS),
  });
});

describe('an error from Google Play', () => {
  it('with status 410 ends the subscription during its period', async () => {
    const { app, session, purchase } = await setUpStoreFault(
      'play_store',
      respondWithStatus(410),
    );

    await app.inject(
      await fakes.stores.play_store.createNotification(purchase),
    );

    expect(await getEntitlement(app, session)).toMatchObject({
      status: 'canceled',
      premiumUntil: null,
    });
  });

  it('with status 404 ends the subscription after its period', async () => {
    const { app, session } = await setUpStoreFault(
      'play_store',
      respondWithStatus(404),
    );
    advanceClock(PERIOD_MS);

    expect((await getEntitlement(app, session)).status).toBe('canceled');
  });

  it('with the reason applicationNotFound is an upstream failure', async () => {
    const { app, session, purchase } = await setUpStoreFault(
      'play_store',
      (_request, reply) =>
        reply.status(404).send({
          error: { code: 404, errors: [{ reason: 'applicationNotFound' }] },
        }),
    );

    expectError(
      await submitPurchase(app, session, purchase),
      502,
      'upstream_failed',
    );
  });
});
