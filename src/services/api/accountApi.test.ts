import axios, { AxiosError } from 'axios';
import { PURCHASE } from '../../../test/accountBuilders';
import { createApiClient } from './apiClient';

let adapter;
let api;

beforeEach(() => {
  adapter = jest.fn().mockResolvedValue({ status: 200, data: {}, headers: {} });
  axios.defaults.adapter = adapter;
  api = createApiClient({ baseUrl: 'https://api.example.com', language: 'ja' });
});

function getLastRequest() {
  return adapter.mock.lastCall[0];
}

function failWithCode(code) {
  const response = { data: { code }, headers: {} };
  adapter.mockRejectedValue(
    new AxiosError('Request failed', 'ERR', undefined, undefined, response),
  );
}

it("requests a code in the user's language", async () => {
  await api.requestSignInCode('user@example.com');

  expect(JSON.parse(getLastRequest().data)).toEqual({
    email: 'user@example.com',
    language: 'ja',
  });
});

it('sends only the store and the receipt of a purchase', async () => {
  await api.verifyReceipt(PURCHASE);

  expect(JSON.parse(getLastRequest().data)).toEqual({
    store: 'app_store',
    receipt: 'receipt-1',
  });
});

describe('signOut', () => {
  it('revokes the given token, not the current one', async () => {
    api.setToken('current');

    await api.signOut('previous');

    expect(getLastRequest().headers.Authorization).toBe('Bearer previous');
  });

  it('resolves if the token is already invalid', async () => {
    failWithCode('unauthorized');

    await expect(api.signOut('previous')).resolves.toBeUndefined();
  });

  it('rejects if the token may still be valid', async () => {
    failWithCode('internal_error');

    await expect(api.signOut('previous')).rejects.toMatchObject({
      code: 'internal_error',
    });
  });
});
