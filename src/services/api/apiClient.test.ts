import axios, { AxiosError } from 'axios';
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

it('sends the filters and the language with a search', async () => {
  await api.searchPlaces(from, {
    ...DEFAULT_FILTERS,
    categories: ['ramen', 'halal'],
    minRating: 4,
  });

  expect(axios.getUri(getLastRequest())).toBe(
    'https://api.example.com/places?lat=35.68&lng=139.76&radius=800&openNow=true&categories=ramen&categories=halal&minRating=4&language=ja',
  );
});

it('reads the number of filtered places from its header', async () => {
  adapter.mockResolvedValue({
    status: 200,
    data: [],
    headers: { 'x-filtered-count': '3' },
  });

  expect(await api.searchPlaces(from, DEFAULT_FILTERS)).toEqual({
    places: [],
    filteredCount: 3,
  });
});

it('times a request out after 10 s', async () => {
  await api.getEntitlement();

  expect(getLastRequest().timeout).toBe(10_000);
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
  expect(api.getPhotoUrl('places/a/photos/b&c', 200)).toBe(
    'https://api.example.com/photo?ref=places%2Fa%2Fphotos%2Fb%26c&maxWidth=200',
  );
});
