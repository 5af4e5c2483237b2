import type { AxiosInstance } from 'axios';
import type { Entitlement } from '../../domain/account/entitlement';
import type { Language } from '../../domain/language';
import type { operations } from '../../generated/apiSchema';
import { hasErrorCode } from './apiError';
import type { Schemas } from './types';

type Body<Name extends 'sendCode' | 'verifyCode' | 'verifyPurchase'> =
  operations[Name]['requestBody']['content']['application/json'];

export interface Session {
  token: string;
  userId: string;
  email: string;
}

export interface StoreReceipt {
  store: 'app_store' | 'play_store';
  /** The signed transaction (App Store) or the purchase token (Google Play). */
  receipt: string;
}

export interface AccountApi {
  /** Sets the Bearer token of later requests. */
  setToken(token: string | null): void;
  requestSignInCode(email: string): Promise<{ resendAfterS: number }>;
  verifySignInCode(email: string, code: string): Promise<Session>;
  /** Revokes `token`. Also resolves if the token is already invalid. */
  signOut(token: string): Promise<void>;
  deleteAccount(): Promise<void>;
  getEntitlement(): Promise<Entitlement>;
  verifyReceipt(receipt: StoreReceipt): Promise<Entitlement>;
}

function toEntitlement(body: Schemas['Entitlement']): Entitlement {
  return {
    ...body,
    premiumUntil: body.premiumUntil ?? null,
    willRenew: body.willRenew ?? null,
  };
}

export function createAccountApi(
  http: AxiosInstance,
  language: Language,
): AccountApi {
  return {
    setToken(token) {
      http.defaults.headers.common.Authorization = token && `Bearer ${token}`;
    },

    async requestSignInCode(email) {
      type ResponseBody =
        operations['sendCode']['responses'][200]['content']['application/json'];
      const body: Body<'sendCode'> = { email, language };
      return (await http.post<ResponseBody>('/auth/email', body)).data;
    },

    async verifySignInCode(email, code) {
      const body: Body<'verifyCode'> = { email, code };
      return (await http.post<Schemas['Session']>('/auth/verify', body)).data;
    },

    async signOut(token) {
      const headers = { Authorization: `Bearer ${token}` };
      try {
        await http.post('/auth/sign-out', undefined, { headers });
      } catch (error) {
        if (!hasErrorCode(error, 'unauthorized')) {
          throw error;
        }
      }
    },

    async deleteAccount() {
      await http.delete('/account');
    },

    async getEntitlement() {
      const { data } = await http.get<Schemas['Entitlement']>('/entitlement');
      return toEntitlement(data);
    },

    async verifyReceipt({ store, receipt }) {
      const body: Body<'verifyPurchase'> = { store, receipt };
      const { data } = await http.post<Schemas['Entitlement']>(
        '/billing/verify',
        body,
      );
      return toEntitlement(data);
    },
  };
}
