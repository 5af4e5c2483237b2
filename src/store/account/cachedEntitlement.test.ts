import { launchStore } from '../../../test/launchStore';
import releasedValues from '../../../test/released/device-storage-v1.json';
import { storeAccount } from '../../../test/storedData';
import { createTestServices } from '../../../test/testServices';
import { DAY_MS } from '../../domain/time';
import { ApiError } from '../../services/api/apiError';
import { selectIsPremium } from './accountSelectors';

let services;

beforeEach(() => {
  services = createTestServices();
  storeAccount(services);
  services.api.getEntitlement.mockRejectedValue(new ApiError('network_error'));
});

async function isPremiumAt(timeMs) {
  jest.setSystemTime(timeMs);
  const store = await launchStore(services);
  store.killProcess();
  return selectIsPremium(store.getState());
}

it('grants premium for exactly 7 days without the server', async () => {
  const expectedEndMs = Date.now() + 7 * DAY_MS;

  expect(await isPremiumAt(expectedEndMs)).toBe(true);
  expect(await isPremiumAt(expectedEndMs + 1)).toBe(false);
});

describe('a version 1 record, checked at 2027-01-09T22:20:57.047Z,', () => {
  it.each([
    ['active', '2027-02-08T22:20:56.935Z', '2027-01-16T22:20:57.047Z'],
    ['active', '2027-01-10T00:00:00.000Z', '2027-01-16T22:20:57.047Z'],
    ['past_due', '2027-01-09T00:00:00.000Z', '2027-01-12T00:00:00.000Z'],
  ])(
    'with status %s and period end %s grants premium until %s',
    async (status, currentPeriodEnd, expectedEnd) => {
      const record = JSON.parse(releasedValues['lunchward/account']);
      Object.assign(record.data.entitlement, { status, currentPeriodEnd });
      services.storage.values.set('lunchward/account', JSON.stringify(record));

      expect(await isPremiumAt(Date.parse(expectedEnd))).toBe(true);
      expect(await isPremiumAt(Date.parse(expectedEnd) + 1)).toBe(false);
    },
  );
});
