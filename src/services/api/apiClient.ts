import axios, { type AxiosError } from 'axios';
import type { Language } from '../../domain/language';
import { createAccountApi, type AccountApi } from './accountApi';
import { ApiError } from './apiError';
import { createPlacesApi, type PlacesApi } from './placesApi';
import type { Schemas } from './types';

const REQUEST_TIMEOUT_MS = 10_000;

/** Every request rejects with an `ApiError`. */
export type ApiClient = AccountApi & PlacesApi;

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
    ...createAccountApi(http, language),
    ...createPlacesApi(http, language),
  };
}
