import type { KeyObject, X509Certificate } from 'node:crypto';
import { SignJWT } from 'jose';
import Type from 'typebox';
import { Compile } from 'typebox/compile';
import { ApiError } from '../../errors.js';
import {
  fetchUpstream,
  getErrorReason,
  readJson,
  type UpstreamResponse,
} from '../upstream.js';
import { verifySignedData } from './app-store.jws.js';
import { mapAppStoreState } from './subscription-state.js';
import type { StoreClient } from './types.js';

export interface AppStoreConfig {
  productionUrl: string;
  sandboxUrl: string;
  bundleId: string;
  productId: string;
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
  rootCertificate: X509Certificate;
}

export interface AppStoreClient extends StoreClient {
  /** Authenticates a notification and returns the subscription ID it concerns, if any. */
  verifyNotification(signedPayload: string): Promise<string | undefined>;
}

const TRANSACTION_NOT_FOUND_ERROR_CODE = '4040010';

const transactionValidator = Compile(
  Type.Object({
    signedDate: Type.Number(),
    originalTransactionId: Type.String(),
    bundleId: Type.String(),
    productId: Type.String(),
    expiresDate: Type.Integer(),
    revocationDate: Type.Optional(Type.Integer()),
    appAccountToken: Type.Optional(Type.String()),
  }),
);

const renewalValidator = Compile(
  Type.Object({
    signedDate: Type.Number(),
    gracePeriodExpiresDate: Type.Optional(Type.Integer()),
    autoRenewStatus: Type.Optional(Type.Integer()),
  }),
);

const notificationValidator = Compile(
  Type.Object({
    signedDate: Type.Number(),
    notificationType: Type.String(),
    data: Type.Optional(
      Type.Object({ signedTransactionInfo: Type.Optional(Type.String()) }),
    ),
  }),
);

// The response lists all of the customer's subscriptions, and Apple may omit any field.
const LastTransactionSchema = Type.Partial(
  Type.Object({
    originalTransactionId: Type.String(),
    status: Type.Integer(),
    signedTransactionInfo: Type.String(),
    signedRenewalInfo: Type.String(),
  }),
);

const statusesValidator = Compile(
  Type.Object({
    data: Type.Array(
      Type.Object({
        lastTransactions: Type.Optional(Type.Array(LastTransactionSchema)),
      }),
    ),
  }),
);

function isTransactionNotFound(response: UpstreamResponse): boolean {
  return (
    response.status === 404 &&
    getErrorReason(response) === TRANSACTION_NOT_FOUND_ERROR_CODE
  );
}

async function fetchStatuses(
  config: AppStoreConfig,
  id: string,
  deadline: AbortSignal,
): Promise<UpstreamResponse> {
  const token = await new SignJWT({ bid: config.bundleId })
    .setProtectedHeader({ alg: 'ES256', kid: config.keyId, typ: 'JWT' })
    .setIssuer(config.issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(config.privateKey);
  const sendRequest = (baseUrl: string) =>
    fetchUpstream(
      'App Store',
      `${baseUrl}/inApps/v1/subscriptions/${encodeURIComponent(id)}`,
      {
        headers: { Authorization: `Bearer ${token}` },
        signal: deadline,
      },
    );

  // App Review buys in the sandbox, and production returns 401 until the app's
  // first release.
  const response = await sendRequest(config.productionUrl);
  if (response.status !== 401 && !isTransactionNotFound(response)) {
    return response;
  }
  const sandboxResponse = await sendRequest(config.sandboxUrl);
  // After a 401, a transaction that the sandbox lacks may still exist in production.
  return isTransactionNotFound(sandboxResponse) ? response : sandboxResponse;
}

export function createAppStoreClient(config: AppStoreConfig): AppStoreClient {
  const root = config.rootCertificate;

  function isOwnProduct(transaction: {
    bundleId: string;
    productId: string;
  }): boolean {
    return (
      transaction.bundleId === config.bundleId &&
      transaction.productId === config.productId
    );
  }

  async function verifyReceipt(receipt: string): Promise<string | undefined> {
    const transaction = await verifySignedData(
      receipt,
      transactionValidator,
      root,
    );
    return transaction && isOwnProduct(transaction)
      ? transaction.originalTransactionId
      : undefined;
  }

  return {
    verifyReceipt,

    async verifyNotification(signedPayload) {
      const notification = await verifySignedData(
        signedPayload,
        notificationValidator,
        root,
      );
      if (!notification) {
        throw new ApiError(
          'unauthorized',
          'signedPayload is not signed by the App Store',
        );
      }
      const signedTransaction = notification.data?.signedTransactionInfo;
      return signedTransaction ? verifyReceipt(signedTransaction) : undefined;
    },

    async fetchSubscription(id, deadline) {
      const response = await fetchStatuses(config, id, deadline);
      if (isTransactionNotFound(response)) {
        return undefined;
      }
      const latest = readJson(response, statusesValidator)
        .data.flatMap(group => group.lastTransactions ?? [])
        .find(({ originalTransactionId }) => originalTransactionId === id);
      if (!latest) {
        return undefined;
      }
      const { status, signedTransactionInfo = '', signedRenewalInfo } = latest;
      const transaction = await verifySignedData(
        signedTransactionInfo,
        transactionValidator,
        root,
      );
      const renewal = signedRenewalInfo
        ? await verifySignedData(signedRenewalInfo, renewalValidator, root)
        : {};
      if (status === undefined || !transaction || !renewal) {
        throw new ApiError(
          'upstream_failed',
          'App Store returned a subscription that is incomplete or failed verification',
        );
      }
      if (!isOwnProduct(transaction)) {
        return undefined;
      }
      return {
        ...mapAppStoreState(status, { ...renewal, ...transaction }),
        accountToken: transaction.appAccountToken?.toLowerCase(),
      };
    },
  };
}
