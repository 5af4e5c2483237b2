import {
  buildEntitlement,
  FREE_ENTITLEMENT,
  ON_HOLD_ENTITLEMENT,
  PURCHASE,
  USER,
} from '../../../test/accountBuilders';
import { launchStore } from '../../../test/launchStore';
import { storeAccount } from '../../../test/storedData';
import { createTestServices } from '../../../test/testServices';
import { advanceTime, resolveAfter } from '../../../test/timers';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time';
import { ApiError } from '../../services/api/apiError';
import { selectPlanStatus } from './accountSelectors';
import {
  resumeBillingOperation,
  runBillingOperation,
} from './billingOperations';
import { selectBillingOutcome } from './billingSlice';
import { syncAccount } from './subscriptionThunks';

const networkError = new ApiError('network_error');

let services;
let store;

beforeEach(async () => {
  services = createTestServices();
  storeAccount(services, FREE_ENTITLEMENT);
  store = await launchStore(services);
});

const getStatus = () => selectPlanStatus(store.getState());
const getOutcome = () => selectBillingOutcome(store.getState());

async function runOperation(operation) {
  await store.dispatch(runBillingOperation(operation));
  await advanceTime();
}

/** As on Google Play, `finishPurchase` does not remove the purchase from the unfinished ones. */
async function payForSubscription() {
  services.billing.getUnfinishedPurchases.mockResolvedValue([PURCHASE]);
  await runOperation('purchase');
}

async function relaunchStore() {
  store.killProcess();
  store = await launchStore(services);
}

describe('a purchase', () => {
  it('is bound to the user ID', async () => {
    await payForSubscription();

    expect(services.billing.purchase).toHaveBeenCalledWith(USER.userId);
  });

  it('is finished once the server has confirmed it', async () => {
    await payForSubscription();

    expect(services.billing.finishPurchase).toHaveBeenCalledWith(PURCHASE);
  });

  it('succeeds although finishing it fails', async () => {
    services.billing.finishPurchase.mockRejectedValue(
      new Error('Store failed'),
    );

    await payForSubscription();

    expect([getStatus(), getOutcome()]).toEqual(['active', null]);
  });

  it('starts once after a double tap', async () => {
    await Promise.all([payForSubscription(), payForSubscription()]);

    expect(services.billing.purchase).toHaveBeenCalledTimes(1);
  });

  it('is not overwritten by an older response that arrives later', async () => {
    services.api.getEntitlement.mockReturnValue(
      resolveAfter(5000, FREE_ENTITLEMENT),
    );
    await relaunchStore();
    await payForSubscription();

    await advanceTime(5000);

    expect(getStatus()).toBe('active');
  });
});

describe('a purchase whose verification failed', () => {
  beforeEach(async () => {
    services.api.verifyReceipt.mockRejectedValueOnce(networkError);
    await payForSubscription();
    services.api.verifyReceipt.mockClear();
  });

  it('stays unfinished', () => {
    expect(services.billing.finishPurchase).not.toHaveBeenCalled();
  });

  it('is not written to device storage', () => {
    expect([...services.storage.values.values()].join()).not.toMatch(
      /receipt-1|transaction-1/,
    );
  });

  it('is still reported after a restart', async () => {
    services.api.verifyReceipt.mockRejectedValue(networkError);

    await relaunchStore();

    expect(getStatus()).toBe('verifying');
  });

  it('is verified at the next launch', async () => {
    await relaunchStore();

    expect(getStatus()).toBe('active');
  });

  it('is verified on reconnect', async () => {
    services.network.setOffline(true);
    services.network.setOffline(false);
    await advanceTime();

    expect(getStatus()).toBe('active');
  });

  it('is verified 5 s later while the app is open', async () => {
    await advanceTime(5000);

    expect(getStatus()).toBe('active');
  });

  it('is retried with a delay that doubles up to 2 minutes', async () => {
    const startMs = Date.now();
    const retryTimesS = [];
    services.api.verifyReceipt.mockImplementation(async () => {
      retryTimesS.push((Date.now() - startMs) / 1000);
      throw networkError;
    });

    await advanceTime(7 * MINUTE_MS);

    expect(retryTimesS).toEqual([5, 15, 35, 75, 155, 275, 395]);
  });

  it('is not retried in the background', async () => {
    services.appState.setForeground(false);

    await advanceTime(HOUR_MS);

    expect(services.api.verifyReceipt).not.toHaveBeenCalled();
  });
});

describe.each([
  ['invalid_receipt', 'invalidReceipt'],
  ['subscription_bound_to_other_account', 'boundToOtherAccount'],
])('a purchase refused with %s', (code, expectedOutcome) => {
  beforeEach(async () => {
    services.api.verifyReceipt.mockRejectedValue(new ApiError(code));
    await payForSubscription();
  });

  it('is reported as refused', () => {
    expect([getStatus(), getOutcome()]).toEqual(['free', expectedOutcome]);
  });

  it('is finished', () => {
    expect(services.billing.finishPurchase).toHaveBeenCalledWith(PURCHASE);
  });

  it('is not sent again', async () => {
    await advanceTime(HOUR_MS);
    await store.dispatch(syncAccount());

    expect(services.api.verifyReceipt).toHaveBeenCalledTimes(1);
  });
});

describe('a pending purchase', () => {
  beforeEach(async () => {
    services.billing.purchase.mockResolvedValue({ status: 'pending' });
    await runOperation('purchase');
  });

  it.each([
    ['is reported for 3 days', 3 * DAY_MS, 'pending'],
    ['expires after 3 days', 3 * DAY_MS + 1, 'free'],
  ])('%s', async (_title, elapsedMs, expected) => {
    jest.setSystemTime(Date.now() + elapsedMs);

    await relaunchStore();

    expect(getStatus()).toBe(expected);
  });

  it('unlocks premium if only the server is notified of its payment', async () => {
    services.server.entitlement = buildEntitlement();

    await advanceTime(5000);

    expect(getStatus()).toBe('active');
  });

  it('is not reported again after a payment and a refund', async () => {
    for (const status of ['active', 'canceled']) {
      services.server.entitlement = buildEntitlement({ status });
      await store.dispatch(syncAccount());
    }

    expect(getStatus()).toBe('ended');
  });
});

describe('Restore', () => {
  it("finds a subscription from the other platform's store", async () => {
    services.server.entitlement = buildEntitlement();

    await runOperation('restore');

    expect(getStatus()).toBe('active');
  });

  it('reports a failed verification without promising a retry', async () => {
    services.billing.restore.mockResolvedValue([PURCHASE]);
    services.api.verifyReceipt.mockRejectedValue(networkError);

    await runOperation('restore');

    expect([getStatus(), getOutcome()]).toEqual(['free', 'checkFailed']);
  });

  it('reports only the expiry if the session has expired', async () => {
    services.api.getEntitlement.mockRejectedValue(new ApiError('unauthorized'));

    await runOperation('restore');

    expect([store.getNoticeKind(), getOutcome()]).toEqual([
      'sessionExpired',
      null,
    ]);
  });
});

it.each([
  ['resumes', 'has no subscription', FREE_ENTITLEMENT, 1],
  [
    'resumes',
    'had a subscription',
    buildEntitlement({ status: 'canceled' }),
    1,
  ],
  ['skips', 'is subscribed', buildEntitlement(), 0],
  ['skips', 'is on hold', ON_HOLD_ENTITLEMENT, 0],
])(
  '%s the purchase after sign-in if the account %s',
  async (_action, _title, entitlement, expectedCount) => {
    services.server.entitlement = entitlement;
    await store.dispatch(syncAccount());

    await store.dispatch(resumeBillingOperation('purchase'));

    expect(services.billing.purchase).toHaveBeenCalledTimes(expectedCount);
  },
);
