import axios from 'axios';
import type { StorePurchase } from '../src/services/types';

const REQUEST_TIMEOUT_MS = 10_000;

export interface SignInMail {
  email: string;
  code: string;
}

interface PurchaseRequest {
  store: StorePurchase['store'];
  storeAccountId: string;
  accountToken: string;
}

/** 'canceled' turns renewal off; 'past_due' is in the grace period and 'on_hold' is after it. */
export type SubscriptionState =
  'active' | 'canceled' | 'past_due' | 'on_hold' | 'ended';
export type FailureMode = 'none' | 'error' | 'timeout';
export type DevApi = ReturnType<typeof createDevApi>;

/** Creates a client of the routes that only the development server has. */
export function createDevApi(baseUrl: string) {
  const http = axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });

  return {
    /** Resolves to the latest mail to `email`, or to any address if it is omitted. */
    async getLatestMail(email?: string) {
      const response = await http.get<SignInMail | null>('/dev/mail/latest', {
        params: { email },
      });
      return response.data;
    },
    async createPurchase(request: PurchaseRequest) {
      const response = await http.post<StorePurchase>(
        '/dev/store/purchases',
        request,
      );
      return response.data;
    },
    async listPurchases(storeAccountId: string) {
      const response = await http.get<StorePurchase[]>('/dev/store/purchases', {
        params: { storeAccountId },
      });
      return response.data;
    },
    /** Resolves to false if the store account has no subscription. */
    async setSubscriptionState(
      storeAccountId: string,
      state: SubscriptionState,
    ) {
      const response = await http.put(
        '/dev/store/subscription',
        { storeAccountId, state },
        { validateStatus: status => status === 204 || status === 404 },
      );
      return response.status === 204;
    },
    async getFailureMode() {
      const response = await http.get<{ mode: FailureMode }>(
        '/dev/google/failure',
      );
      return response.data.mode;
    },
    async setFailureMode(mode: FailureMode) {
      await http.put('/dev/google/failure', { mode });
    },
  };
}
