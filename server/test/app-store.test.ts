import { decodeJwt } from 'jose';
import { describe, expect, it } from 'vitest';
import { createAppStoreSigner } from '../dev/stores/app-store-signer.js';
import { createAppStoreClient } from '../src/clients/stores/app-store.client.js';
import type { App } from '../src/routes/types.js';
import { DAY_MS } from '../src/time.js';
import { buySubscription, setUpAccount, signIn } from './support/accounts.js';
import {
  expectError,
  OTHER_EMAIL,
  submitPurchase,
} from './support/requests.js';
import { respondWithStatus, startStub } from './support/stubs.js';
import { buildTestApp, fakes } from './support/test-app.js';

const { config, signer } = fakes.stores.app_store;
const otherSigner = await createAppStoreSigner();
const transaction = decodeJwt((await buySubscription('app_store')).receipt);

function verifyReceipt(receipt: string, { rootCertificate } = signer) {
  return createAppStoreClient({ ...config, rootCertificate }).verifyReceipt(
    receipt,
  );
}

function sendNotification(app: App, signedPayload: string) {
  return app
    .inject()
    .post('/billing/notifications/app-store')
    .body({ signedPayload });
}

describe('an App Store receipt', () => {
  it('is accepted when it chains to the pinned root', async () => {
    expect(await verifyReceipt(await signer.signPayload(transaction))).toBe(
      transaction.originalTransactionId,
    );
  });

  it.each([
    ['another root', otherSigner.x5c],
    ['the trusted chain but not its key', signer.x5c],
    [
      'a leaf that the trusted intermediate did not issue',
      [...otherSigner.x5c.slice(0, 1), ...signer.x5c.slice(1)],
    ],
    ['no chain', []],
  ])('is refused when signed with %s', async (_chain, x5c) => {
    expect(
      await verifyReceipt(await otherSigner.signPayload(transaction, x5c)),
    ).toBeUndefined();
  });

  it.each(['leafOid', 'intermediateOid'])(
    'is refused when %s marks a certificate for another purpose',
    async option => {
      const unmarkedSigner = await createAppStoreSigner({
        [option]: '1.2.3.4',
      });

      expect(
        await verifyReceipt(
          await unmarkedSigner.signPayload(transaction),
          unmarkedSigner,
        ),
      ).toBeUndefined();
    },
  );

  it.each([
    ['is for another app', { bundleId: 'app.other' }],
    ['is for another product', { productId: 'other' }],
    [
      'was signed after its certificates expired',
      { signedDate: Date.now() + 400 * DAY_MS },
    ],
  ])('is refused when it %s', async (_reason, fields) => {
    expect(
      await verifyReceipt(
        await signer.signPayload({ ...transaction, ...fields }),
      ),
    ).toBeUndefined();
  });

  it('is looked up in the sandbox when production returns 401', async () => {
    const productionUrl = await startStub(respondWithStatus(401));
    const { app, session } = await setUpAccount({
      appStore: { ...config, productionUrl },
    });

    const response = await submitPurchase(
      app,
      session,
      await buySubscription('app_store'),
    );

    expect(response.json()).toMatchObject({ status: 'active' });
  });

  it('fails with 502 when production returns 401 and the sandbox lacks it', async () => {
    const productionUrl = await startStub(respondWithStatus(401));
    const { app, session } = await setUpAccount({
      appStore: { ...config, productionUrl },
    });
    const receipt = await signer.signPayload({
      ...transaction,
      originalTransactionId: '1',
    });

    const response = await submitPurchase(app, session, {
      store: 'app_store',
      receipt,
    });

    expectError(response, 502, 'upstream_failed');
  });

  it('is accepted when the status response also lists incomplete subscriptions', async () => {
    const purchase = await buySubscription('app_store');
    const lastTransactions = [
      { originalTransactionId: 'unrelated', status: 2 },
      {
        originalTransactionId: purchase.id,
        status: 1,
        signedTransactionInfo: purchase.receipt,
        signedRenewalInfo: await signer.signPayload({ autoRenewStatus: 1 }),
      },
    ];
    const productionUrl = await startStub(() => ({
      data: [{}, { lastTransactions }],
    }));
    const { app, session } = await setUpAccount({
      appStore: { ...config, productionUrl },
    });

    const response = await submitPurchase(app, session, purchase);

    expect(response.json()).toMatchObject({ status: 'active' });
  });

  it('identifies its buyer by an upper-case account token', async () => {
    const { app, session } = await setUpAccount();
    const purchase = await buySubscription(
      'app_store',
      session.userId.toUpperCase(),
    );

    const response = await submitPurchase(
      app,
      await signIn(app, OTHER_EMAIL),
      purchase,
    );

    expect(response.statusCode).toBe(409);
  });
});

describe('an App Store notification', () => {
  it('is accepted without a transaction', async () => {
    const signedPayload = await signer.signPayload({
      notificationType: 'TEST',
    });

    expect(
      (await sendNotification(await buildTestApp(), signedPayload)).statusCode,
    ).toBe(204);
  });

  it('is refused when it chains to another root', async () => {
    const signedPayload = await otherSigner.signPayload({
      notificationType: 'TEST',
    });

    expectError(
      await sendNotification(await buildTestApp(), signedPayload),
      401,
      'unauthorized',
    );
  });
});
