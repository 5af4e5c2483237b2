import axios, { AxiosError } from 'axios';
import { advanceTime } from '../../../test/timers';
import { DEFAULT_FILTERS } from '../../domain/draw/filters';
import { createApiClient } from './apiClient';

const from = { lat: 35.68, lng: 139.76 };
const to = { lat: 35.69, lng: 139.77 };

let adapter;
let api;

beforeEach(() => {
  adapter = jest.fn().mockResolvedValue({ status: 200, data: [], headers: {} });
  axios.defaults.adapter = adapter;
  api = createApiClient({ baseUrl: 'https://api.example.com', language: 'ja' });
});

function getLastRequest() {
  return adapter.mock.lastCall[0];
}

function failWithResponse(response) {
  adapter.mockRejectedValue(
    new AxiosError('Request failed', 'ERR', undefined, undefined, response),
  );
}

const search = { method: 'nearest', point: to };

it('sends the filters and the language with a search', async () => {
  const filters = {
    ...DEFAULT_FILTERS,
    diet: 'halal',
    categories: ['ramen', 'sushi'],
    minRating: 4,
  };

  await api.searchPlaces(from, filters, search);

  expect(axios.getUri(getLastRequest())).toBe(
    'https://api.example.com/places?lat=35.68&lng=139.76&radius=800&openNow=true&method=nearest&searchLat=35.69&searchLng=139.77&diet=halal&categories=ramen&categories=sushi&minRating=4&language=ja',
  );
});

it('sends the cuisines to avoid as excludedCategories', async () => {
  const filters = {
    ...DEFAULT_FILTERS,
    cuisineMode: 'except',
    categories: ['sushi'],
  };

  await api.searchPlaces(from, filters, search);

  expect(getLastRequest().params).toMatchObject({
    categories: [],
    excludedCategories: ['sushi'],
  });
});

it("reads a search's coverage from its headers", async () => {
  adapter.mockResolvedValue({
    status: 200,
    data: [],
    headers: {
      'x-closed-count': '2',
      'x-filtered-count': '3',
      'x-complete': 'false',
      'x-covered-radius': '140',
    },
  });

  expect(await api.searchPlaces(from, DEFAULT_FILTERS, search)).toEqual({
    places: [],
    closedCount: 2,
    filteredCount: 3,
    isComplete: false,
    coveredRadiusM: 140,
  });
});

describe('a request without a response', () => {
  /** Like React Native's, it reports a timeout only if `timeout` is set. */
  class SilentXmlHttpRequest {
    open() {}
    setRequestHeader() {}
    send() {
      if (this.timeout) {
        setTimeout(() => this.ontimeout(), this.timeout);
      }
    }
  }

  it.each([
    [9999, undefined],
    [10_000, 'network_error'],
  ])('after %i ms has the error code %s', async (elapsedMs, expectedCode) => {
    // axios selects its adapter as it loads.
    globalThis.XMLHttpRequest = SilentXmlHttpRequest;
    jest.isolateModules(() => {
      api = jest.requireActual('./apiClient').createApiClient({
        baseUrl: 'https://api.example.com',
        language: 'en',
      });
    });
    let code;
    api.getRoute(from, to).catch(error => (code = error.code));

    await advanceTime(elapsedMs);

    expect(code).toBe(expectedCode);
  });
});

it('sends the token with a photo request', () => {
  api.setToken('secret');

  expect(api.getPhotoSource('ref', 200).headers).toEqual({
    Authorization: 'Bearer secret',
  });
});

it('sends the token as a Bearer header', async () => {
  api.setToken('secret');

  await api.getRoute(from, to);

  expect(getLastRequest().headers.Authorization).toBe('Bearer secret');
});

it('sends no Authorization header after the token is cleared', async () => {
  api.setToken('secret');
  api.setToken(null);

  await api.getRoute(from, to);

  expect(getLastRequest().headers.toJSON()).not.toHaveProperty('Authorization');
});

it('resolves to null if no route exists', async () => {
  failWithResponse({ status: 404, data: { code: 'no_route' }, headers: {} });

  expect(await api.getRoute(from, to)).toBeNull();
});

it('finds no photos for a place that is no longer listed', async () => {
  failWithResponse({ status: 404, data: { code: 'not_found' }, headers: {} });

  expect(await api.getPlacePhotos('A')).toEqual([]);
});

it("rejects with the server's code and retry delay", async () => {
  failWithResponse({
    status: 429,
    data: { code: 'rate_limited' },
    headers: { 'retry-after': '60' },
  });

  await expect(api.getRoute(from, to)).rejects.toMatchObject({
    code: 'rate_limited',
    retryAfterS: 60,
  });
});

it.each([
  ['no response', undefined],
  ["a proxy's error page", { status: 502, data: '<html>', headers: {} }],
])('rejects with network_error for %s', async (_title, response) => {
  failWithResponse(response);

  await expect(api.getEntitlement()).rejects.toMatchObject({
    code: 'network_error',
  });
});

it('escapes the reference in a photo URL', () => {
  expect(api.getPhotoSource('places/a/photos/b&c', 200).uri).toBe(
    'https://api.example.com/photo?ref=places%2Fa%2Fphotos%2Fb%26c&maxWidth=200',
  );
});
