import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../src/time.js';
import {
  buySubscription,
  setUpAccount,
  setUpSubscriber,
  signIn,
  STORES,
} from './support/accounts.js';
import {
  deleteAccount,
  expectError,
  OTHER_EMAIL,
  submitPurchase,
} from './support/requests.js';
import { buildTestApp, fakes } from './support/test-app.js';

describe.each(STORES)('POST /billing/verify for %s', store => {
  it('entitles the buyer until 7 days after the paid period', async () => {
    const { app, session } = await setUpAccount();
    const purchase = await buySubscription(store, session.userId);

    const response = await submitPurchase(app, session, purchase);

    expect(response.json()).toEqual({
      userId: session.userId,
      status: 'active',
      currentPeriodEnd: new Date(purchase.periodEndMs).toISOString(),
      premiumUntil: new Date(purchase.periodEndMs + 7 * DAY_MS).toISOString(),
      willRenew: true,
    });
  });

  it('accepts the same receipt again', async () => {
    const { app, session, purchase } = await setUpSubscriber(store);

    expect((await submitPurchase(app, session, purchase)).json()).toMatchObject(
      { status: 'active' },
    );
  });

  it("reports the store's current state, not the receipt's", async () => {
    const { app, session, purchase } = await setUpSubscriber(store);
    fakes.subscriptions.changeState(purchase, 'refunded');

    expect((await submitPurchase(app, session, purchase)).json()).toMatchObject(
      { status: 'canceled' },
    );
  });

  it('requires a session', async () => {
    const response = await submitPurchase(
      await buildTestApp(),
      { token: 'stale' },
      await buySubscription(store),
    );

    expectError(response, 401, 'unauthorized');
  });

  it.each(['unknown', '..', 'a/b?c'])(
    'refuses the receipt %j',
    async receipt => {
      const { app, session } = await setUpAccount();

      expectError(
        await submitPurchase(app, session, { store, receipt }),
        400,
        'invalid_receipt',
      );
    },
  );

  it('refuses an unknown receipt of a realistic length', async () => {
    const { app, session } = await setUpAccount();
    const receipt = 'x'.repeat(300);

    expectError(
      await submitPurchase(app, session, { store, receipt }),
      400,
      'invalid_receipt',
    );
  });

  it('refuses a purchase that another account made', async () => {
    const { app, session } = await setUpAccount();
    const purchase = await buySubscription(store, session.userId);

    const response = await submitPurchase(
      app,
      await signIn(app, OTHER_EMAIL),
      purchase,
    );

    expectError(response, 409, 'subscription_bound_to_other_account');
  });

  it('binds a purchase without an account token to one of two concurrent claimants', async () => {
    const { app, session } = await setUpAccount();
    const sessions = [session, await signIn(app, OTHER_EMAIL)];
    const purchase = await buySubscription(store);

    const responses = await Promise.all(
      sessions.map(claimant => submitPurchase(app, claimant, purchase)),
    );

    expect(responses.map(response => response.statusCode).sort()).toEqual([
      200, 409,
    ]);
  });

  it('moves the subscription of a deleted account to the account that restores it', async () => {
    const { app, session, purchase } = await setUpSubscriber(store);
    await deleteAccount(app, session);

    const response = await submitPurchase(
      app,
      await signIn(app, OTHER_EMAIL),
      purchase,
    );

    expect(response.json()).toMatchObject({ status: 'active' });
  });

  it('entitles another account that resubscribes with the same store account', async () => {
    const { app, purchase } = await setUpSubscriber(store);
    const { storeAccountId } = fakes.subscriptions.changeState(
      purchase,
      'ended',
    );
    const buyer = await signIn(app, OTHER_EMAIL);

    const response = await submitPurchase(
      app,
      buyer,
      await buySubscription(store, buyer.userId, { storeAccountId }),
    );

    expect(response.json()).toMatchObject({
      userId: buyer.userId,
      status: 'active',
    });
  });
});
