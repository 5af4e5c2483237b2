import axios, { type AxiosError } from 'axios';
import type { Language } from '../../domain/language';
import { ApiError, hasErrorCode } from './apiError';
import type { components, operations } from './schema';
import type { ApiClient } from './types';

const REQUEST_TIMEOUT_MS = 10_000;

type Schemas = components['schemas'];
type Query<Name extends keyof operations> =
  operations[Name]['parameters']['query'];
type Body<Name extends 'sendCode' | 'verifyCode' | 'verifyPurchase'> =
  operations[Name]['requestBody']['content']['application/json'];

interface ApiClientOptions {
  baseUrl: string;
  /** The language of place data, route instructions and mail. */
  language: Language;
}

function throwApiError({
  response,
}: AxiosError<Partial<Schemas['ErrorResponse']> | null>): never {
  throw new ApiError(
    response?.data?.code ?? 'network_error',
    Number(response?.headers['retry-after']) || undefined,
  );
}

export function createApiClient({
  baseUrl,
  language,
}: ApiClientOptions): ApiClient {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // Serializes an array as `categories=a&categories=b`.
    paramsSerializer: { indexes: null },
  });
  http.interceptors.response.use(undefined, throwApiError);

  return {
    setToken(token) {
      http.defaults.headers.common.Authorization = token && `Bearer ${token}`;
    },

    async searchPlaces({ lat, lng }, filters, signal) {
      const params: Query<'searchPlaces'> = {
        lat,
        lng,
        radius: filters.radiusM,
        openNow: true,
        categories: filters.categories,
        maxPrice: filters.maxPrice,
        minRating: filters.minRating,
        language,
      };
      const { data, headers } = await http.get<Schemas['Place'][]>('/places', {
        params,
        signal,
      });
      return {
        places: data,
        filteredCount: Number(headers['x-filtered-count'] ?? 0),
      };
    },

    async getRoute(from, to, signal) {
      const params: Query<'getRoute'> = {
        fromLat: from.lat,
        fromLng: from.lng,
        toLat: to.lat,
        toLng: to.lng,
        mode: 'walking',
        language,
      };
      try {
        const { data } = await http.get<Schemas['Route']>('/route', {
          params,
          signal,
        });
        return data;
      } catch (error) {
        if (hasErrorCode(error, 'no_route')) {
          return null;
        }
        throw error;
      }
    },

    async getPlacePhotos(placeId) {
      const path = `/places/${encodeURIComponent(placeId)}/photos`;
      return (await http.get<Schemas['Photo'][]>(path)).data;
    },

    getPhotoUrl(ref, maxWidth) {
      const params: Query<'getPhoto'> = { ref, maxWidth };
      return http.getUri({ url: '/photo', params });
    },

    async requestSignInCode(email) {
      type Reply =
        operations['sendCode']['responses'][200]['content']['application/json'];
      const body: Body<'sendCode'> = { email, language };
      return (await http.post<Reply>('/auth/email', body)).data;
    },

    async verifySignInCode(email, code) {
      const body: Body<'verifyCode'> = { email, code };
      return (await http.post<Schemas['Session']>('/auth/verify', body)).data;
    },

    async signOut() {
      await http.post('/auth/sign-out');
    },

    async deleteAccount() {
      await http.delete('/account');
    },

    async getEntitlement() {
      return (await http.get<Schemas['Entitlement']>('/entitlement')).data;
    },

    async verifyReceipt({ store, receipt }) {
      const body: Body<'verifyPurchase'> = { store, receipt };
      return (await http.post<Schemas['Entitlement']>('/billing/verify', body))
        .data;
    },
  };
}
