import { generateKeyPairSync, randomUUID } from 'node:crypto';
import type { InjectOptions } from 'fastify';
import { jwtVerify } from 'jose';
import type { AppStoreConfig } from '../../src/clients/stores/app-store.client.js';
import { APPLICATION_ID, PRODUCT_ID } from '../../src/config.js';
import { getBearerToken } from '../../src/routes/bearer-token.js';
import { startLoopbackServer } from '../loopback-server.js';
import { createAppStoreSigner } from './app-store-signer.js';
import {
  GRACE_PERIOD_MS,
  type FakeSubscription,
  type FakeSubscriptionRepository,
} from './subscription-repository.js';

const ISSUER_ID = 'fake-issuer';
const APP_FIELDS = { bundleId: APPLICATION_ID, environment: 'Sandbox' };

const WIRE_STATES = {
  active: { status: 1, autoRenewStatus: 1, notificationType: 'DID_RENEW' },
  canceled: {
    status: 1,
    autoRenewStatus: 0,
    notificationType: 'DID_CHANGE_RENEWAL_STATUS',
  },
  past_due: {
    status: 4,
    autoRenewStatus: 1,
    notificationType: 'DID_FAIL_TO_RENEW',
  },
  on_hold: {
    status: 3,
    autoRenewStatus: 1,
    notificationType: 'GRACE_PERIOD_EXPIRED',
  },
  ended: { status: 2, autoRenewStatus: 0, notificationType: 'EXPIRED' },
  refunded: { status: 5, autoRenewStatus: 0, notificationType: 'REFUND' },
};

/** Serves the App Store Server API. All purchases are in its sandbox environment. */
export async function startFakeAppStore(
  subscriptions: FakeSubscriptionRepository,
) {
  const signer = await createAppStoreSigner();
  const apiKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  function signTransaction(subscription: FakeSubscription): Promise<string> {
    return signer.signPayload({
      ...APP_FIELDS,
      productId: PRODUCT_ID,
      transactionId: subscription.transactionId,
      originalTransactionId: subscription.id,
      appAccountToken: subscription.accountToken,
      expiresDate: subscription.periodEndMs,
      revocationDate:
        subscription.state === 'refunded'
          ? subscription.periodEndMs
          : undefined,
      ...subscription.recordOverrides,
    });
  }

  async function createStatusRecord(subscription: FakeSubscription) {
    const { state, periodEndMs } = subscription;
    return {
      status: WIRE_STATES[state].status,
      signedTransactionInfo: await signTransaction(subscription),
      signedRenewalInfo: await signer.signPayload({
        autoRenewStatus: WIRE_STATES[state].autoRenewStatus,
        gracePeriodExpiresDate:
          state === 'past_due' ? periodEndMs + GRACE_PERIOD_MS : undefined,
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
          environment === 'sandbox' &&
          subscriptions.findSubscription('app_store', id);
        if (!subscription) {
          return reply.status(404).send({
            errorCode: 4040010,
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
