import { describe, expect, it } from 'vitest';
import { toPurchaseRecord } from '../dev/stores/fake-play-store.js';
import {
  buySubscription,
  setUpAccount,
  setUpSubscriber,
  signIn,
} from './support/accounts.js';
import {
  deleteAccount,
  expectError,
  getEntitlement,
  OTHER_EMAIL,
  submitPurchase,
} from './support/requests.js';
import { respondWithStatus, startStub } from './support/stubs.js';
import { buildTestApp, fakes } from './support/test-app.js';

const { createNotification, createPush } = fakes.stores.play_store;

/** Buys a subscription without an account token. */
function buyWithRecord(recordOverrides: object) {
  return buySubscription('play_store', undefined, { recordOverrides });
}

function isAcknowledged({ id }: { id: string }): boolean {
  return (
    fakes.subscriptions.findSubscription('play_store', id)?.isAcknowledged ??
    false
  );
}

describe('a Google Play purchase', () => {
  it('is acknowledged once verified', async () => {
    const { purchase } = await setUpSubscriber('play_store');

    expect(isAcknowledged(purchase)).toBe(true);
  });

  it.each([
    [409, 200],
    [403, 502],
  ])(
    'whose acknowledgement gets status %i is verified with status %i',
    async (acknowledgementStatus, status) => {
      const purchase = await buySubscription('play_store');
      const apiUrl = await startStub(({ method }, reply) =>
        method === 'GET'
          ? toPurchaseRecord(purchase)
          : reply.status(acknowledgementStatus).send(),
      );
      const { app, session } = await setUpAccount({
        playStore: { ...fakes.config.playStore, apiUrl },
      });

      expect((await submitPurchase(app, session, purchase)).statusCode).toBe(
        status,
      );
    },
  );

  it('is neither granted nor acknowledged while payment is pending', async () => {
    const { app, session } = await setUpAccount();
    const purchase = await buyWithRecord({
      subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
    });

    const response = await submitPurchase(app, session, purchase);

    expect(response.json()).toMatchObject({ status: 'none' });
    expect(isAcknowledged(purchase)).toBe(false);
  });

  it('is refused when it is for another product', async () => {
    const { app, session } = await setUpAccount();
    const purchase = await buyWithRecord({
      lineItems: [{ productId: 'other' }],
    });

    expectError(
      await submitPurchase(app, session, purchase),
      400,
      'invalid_receipt',
    );
  });

  it('cannot entitle another account once a linked purchase has replaced it', async () => {
    const { app, session, purchase } = await setUpSubscriber('play_store');
    await submitPurchase(
      app,
      session,
      await buyWithRecord({ linkedPurchaseToken: purchase.id }),
    );
    await deleteAccount(app, session);

    const response = await submitPurchase(
      app,
      await signIn(app, OTHER_EMAIL),
      purchase,
    );

    expectError(response, 400, 'invalid_receipt');
  });

  it('stays active when a linked purchase is canceled before payment', async () => {
    const { app, session, purchase } = await setUpSubscriber('play_store');
    const unpaid = await buyWithRecord({
      linkedPurchaseToken: purchase.id,
      subscriptionState: 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED',
    });

    expect((await submitPurchase(app, session, unpaid)).json()).toMatchObject({
      status: 'active',
    });
  });

  it("goes to the expired subscription's owner when made outside the app", async () => {
    const { app, session, purchase } = await setUpSubscriber('play_store');
    await app.inject(
      await createNotification(
        fakes.subscriptions.changeState(purchase, 'ended'),
      ),
    );
    const resubscription = await buyWithRecord({
      outOfAppPurchaseContext: { expiredPurchaseToken: purchase.id },
    });

    await app.inject(await createNotification(resubscription));

    expect((await getEntitlement(app, session)).status).toBe('active');
  });
});

describe('a Google Play notification', () => {
  it('is accepted without a purchase token', async () => {
    const app = await buildTestApp();

    expect(
      (await app.inject(await createPush({ testNotification: {} }))).statusCode,
    ).toBe(204);
  });

  it('ends the entitlement of a voided purchase', async () => {
    const { app, session, purchase } = await setUpSubscriber('play_store');
    fakes.subscriptions.changeState(purchase, 'refunded');

    await app.inject(
      await createPush({
        voidedPurchaseNotification: { purchaseToken: purchase.id },
      }),
    );

    expect((await getEntitlement(app, session)).status).toBe('canceled');
  });

  it("fails with 502 when Google's certificates are unavailable", async () => {
    const certificatesUrl = await startStub(respondWithStatus(404));
    const app = await buildTestApp({
      playStore: { ...fakes.config.playStore, certificatesUrl },
    });

    expectError(
      await app.inject(await createPush({ testNotification: {} })),
      502,
      'upstream_failed',
    );
  });

  it.each([
    { aud: 'other' },
    { iss: 'other' },
    { email: OTHER_EMAIL },
    { email_verified: false },
  ])('is refused when its token has %j', async claims => {
    const app = await buildTestApp();

    expectError(
      await app.inject(await createPush({ testNotification: {} }, claims)),
      401,
      'unauthorized',
    );
  });
});
