import {
  buildEntitlement,
  PURCHASE,
  USER,
} from '../../../test/accountBuilders';
import { launchStore } from '../../../test/launchStore';
import { storeAccount } from '../../../test/storedData';
import { createTestServices } from '../../../test/testServices';
import { advanceTime, resolveAfter } from '../../../test/timers';
import { DAY_MS } from '../../domain/time';
import { ApiError } from '../../services/api/apiError';
import { selectIsPremium } from './accountSelectors';
import {
  purchaseSubscription,
  restoreSubscription,
} from './subscriptionThunks';

const freeEntitlement = buildEntitlement({
  status: 'none',
  currentPeriodEnd: null,
});

let services;

beforeEach(() => {
  services = createTestServices();
  storeAccount(services, freeEntitlement);
});

it('finishes a purchase that the server has confirmed', async () => {
  const store = await launchStore(services);

  await store.dispatch(purchaseSubscription(USER.userId));

  expect(services.billing.finishPurchase).toHaveBeenCalledWith(PURCHASE);
});

it('keeps premium when a response from before the purchase arrives after it', async () => {
  services.api.getEntitlement.mockReturnValue(
    resolveAfter(5000, freeEntitlement),
  );
  const store = await launchStore(services);
  await store.dispatch(purchaseSubscription(USER.userId));

  await advanceTime(5000);

  expect(selectIsPremium(store.getState())).toBe(true);
});

describe('a purchase whose verification failed', () => {
  let store;

  beforeEach(async () => {
    store = await launchStore(services);
    services.api.verifyReceipt.mockRejectedValueOnce(
      new ApiError('network_error'),
    );
    services.billing.getUnfinishedPurchases.mockResolvedValue([PURCHASE]);
    await store.dispatch(purchaseSubscription(USER.userId));
  });

  it('stays unfinished', () => {
    expect(services.billing.finishPurchase).not.toHaveBeenCalled();
  });

  it('is verified at the next launch', async () => {
    store.killProcess();

    const relaunchedStore = await launchStore(services);

    expect(selectIsPremium(relaunchedStore.getState())).toBe(true);
  });

  it('is verified on reconnect', async () => {
    services.network.setOffline(true);
    services.network.setOffline(false);
    await advanceTime();

    expect(selectIsPremium(store.getState())).toBe(true);
  });
});

it("restores a subscription from the other platform's store", async () => {
  const store = await launchStore(services);
  services.server.entitlement = buildEntitlement();

  expect(await store.dispatch(restoreSubscription())).toBe('entitled');
});

it.each([
  ['keeps premium for 7 days', 7 * DAY_MS, true],
  ['locks premium after 7 days', 7 * DAY_MS + 1, false],
])('%s without the server', async (_title, durationMs, expected) => {
  storeAccount(services);
  services.api.getEntitlement.mockRejectedValue(new ApiError('network_error'));
  jest.setSystemTime(Date.now() + durationMs);

  const store = await launchStore(services);

  expect(selectIsPremium(store.getState())).toBe(expected);
});
