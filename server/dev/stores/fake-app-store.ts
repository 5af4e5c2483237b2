import { generateKeyPairSync, randomUUID } from 'node:crypto';
import type { InjectOptions } from 'fastify';
import { jwtVerify } from 'jose';
import {
  TRANSACTION_NOT_FOUND_ERROR_CODE,
  type AppStoreConfig,
} from '../../src/clients/stores/app-store.client.js';
import { APP_STORE_STATUS } from '../../src/clients/stores/subscription-state.js';
import { GRACE_PERIOD_MS } from '../../src/clients/stores/types.js';
import { APPLICATION_ID, PRODUCT_ID } from '../../src/config.js';
import { getBearerToken } from '../../src/routes/bearer-token.js';
import { startLoopbackServer } from '../loopback-server.js';
import { createAppStoreSigner } from './app-store-signer.js';
import { type FakeSubscription, type Ledger } from './ledger.js';

const ISSUER_ID = 'fake-issuer';
const APP_FIELDS = { bundleId: APPLICATION_ID, environment: 'Sandbox' };

const WIRE_STATES = {
  active: { status: APP_STORE_STATUS.active, notificationType: 'DID_RENEW' },
  past_due: {
    status: APP_STORE_STATUS.gracePeriod,
    notificationType: 'DID_FAIL_TO_RENEW',
  },
  ended: { status: APP_STORE_STATUS.expired, notificationType: 'EXPIRED' },
  refunded: { status: APP_STORE_STATUS.revoked, notificationType: 'REFUND' },
};

/** Serves the App Store Server API. All purchases are in its sandbox environment. */
export async function startFakeAppStore(ledger: Ledger) {
  const signer = await createAppStoreSigner();
  const apiKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  function signTransaction(subscription: FakeSubscription): Promise<string> {
    return signer.signPayload({
      ...APP_FIELDS,
      productId: PRODUCT_ID,
      transactionId: subscription.transactionId,
      originalTransactionId: subscription.id,
      appAccountToken: subscription.accountToken,
      expiresDate: subscription.periodEnd,
      revocationDate:
        subscription.state === 'refunded' ? subscription.periodEnd : undefined,
      ...subscription.recordOverrides,
    });
  }

  async function createStatusRecord(subscription: FakeSubscription) {
    const { state, periodEnd } = subscription;
    return {
      status: WIRE_STATES[state].status,
      signedTransactionInfo: await signTransaction(subscription),
      signedRenewalInfo: await signer.signPayload({
        gracePeriodExpiresDate:
          state === 'past_due' ? periodEnd + GRACE_PERIOD_MS : undefined,
      }),
    };
  }

  const { url, close } = await startLoopbackServer(app => {
    app.get<{ Params: { environment: string; id: string } }>(
      '/:environment/inApps/v1/subscriptions/:id',
      async (request, reply) => {
        const token = await jwtVerify(
          getBearerToken(request),
          apiKeys.publicKey,
          {
            issuer: ISSUER_ID,
            audience: 'appstoreconnect-v1',
            typ: 'JWT',
            requiredClaims: ['iat', 'exp'],
          },
        ).catch(() => undefined);
        if (token?.payload.bid !== APPLICATION_ID) {
          return reply.status(401).send();
        }
        const { environment, id } = request.params;
        const subscription =
          environment === 'sandbox' && ledger.findSubscription('app_store', id);
        if (!subscription) {
          return reply.status(404).send({
            errorCode: TRANSACTION_NOT_FOUND_ERROR_CODE,
            errorMessage: 'Transaction id not found.',
          });
        }
        const latest = {
          originalTransactionId: id,
          ...(await createStatusRecord(subscription)),
        };
        return {
          ...APP_FIELDS,
          data: [
            { subscriptionGroupIdentifier: '1', lastTransactions: [latest] },
          ],
        };
      },
    );
  });

  const config: AppStoreConfig = {
    productionUrl: `${url}/production`,
    sandboxUrl: `${url}/sandbox`,
    bundleId: APPLICATION_ID,
    productId: PRODUCT_ID,
    issuerId: ISSUER_ID,
    keyId: 'fake-key',
    privateKey: apiKeys.privateKey,
    rootCertificate: signer.rootCertificate,
  };

  async function createNotification(
    subscription: FakeSubscription,
  ): Promise<InjectOptions> {
    const signedPayload = await signer.signPayload({
      notificationType: WIRE_STATES[subscription.state].notificationType,
      notificationUUID: randomUUID(),
      data: { ...APP_FIELDS, ...(await createStatusRecord(subscription)) },
    });
    return {
      method: 'POST',
      url: '/billing/notifications/app-store',
      body: { signedPayload },
    };
  }

  return {
    config,
    signer,
    createReceipt: signTransaction,
    createNotification,
    close,
  };
}
