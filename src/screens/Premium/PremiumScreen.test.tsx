import { screen } from '@testing-library/react-native';
import {
  buildEntitlement,
  PURCHASE,
  USER,
} from '../../../test/accountBuilders';
import { NOW_MS } from '../../../test/builders';
import { pressButton, renderApp, runInApp } from '../../../test/renderApp';
import { storeAccount } from '../../../test/storedData';
import { createTestServices } from '../../../test/testServices';
import { DAY_MS, toIsoString } from '../../domain/time';
import { ApiError } from '../../services/api/apiError';

let services;

beforeEach(() => {
  services = createTestServices();
});

async function renderPremium() {
  await renderApp(services);
  await pressButton(/Premium/);
}

it("shows the store's price with the renewal terms before sign-in", async () => {
  await renderPremium();

  expect(screen.getByText(/^€2.49 is charged .* each month/)).toBeVisible();
});

it('requests the price again after the store failed', async () => {
  services.billing.getProduct.mockRejectedValueOnce(new Error('Store failed'));
  await renderPremium();

  await pressButton('Try again');

  expect(screen.getByText('€2.49')).toBeVisible();
});

describe('on the free plan', () => {
  beforeEach(async () => {
    storeAccount(services, buildEntitlement({ status: 'none' }));
    await renderPremium();
  });

  it('unlocks premium with a purchase', async () => {
    await pressButton('Subscribe monthly');

    expect(screen.getByText("You're Premium")).toBeVisible();
  });

  it('binds the purchase to the user ID', async () => {
    await pressButton('Subscribe monthly');

    expect(services.billing.purchase).toHaveBeenCalledWith(USER.userId);
  });

  it('reports nothing after a cancelled purchase', async () => {
    services.billing.purchase.mockResolvedValue({ status: 'canceled' });

    await pressButton('Subscribe monthly');

    expect(screen.queryByText(/couldn't|waiting for approval/)).toBeNull();
    expect(
      screen.getByRole('button', { name: 'Subscribe monthly' }),
    ).toBeEnabled();
  });

  it('explains a pending purchase', async () => {
    services.billing.purchase.mockResolvedValue({ status: 'pending' });

    await pressButton('Subscribe monthly');

    expect(screen.getByText(/waiting for approval/)).toBeVisible();
  });

  it('unlocks premium when a pending purchase is approved', async () => {
    services.billing.getUnfinishedPurchases.mockResolvedValue([PURCHASE]);

    await runInApp(() => services.purchaseUpdates.emit());

    expect(screen.getByText("You're Premium")).toBeVisible();
  });

  it('explains a store failure', async () => {
    services.billing.purchase.mockRejectedValue(new Error('Store failed'));

    await pressButton('Subscribe monthly');

    expect(screen.getByText(/store couldn't complete/)).toBeVisible();
  });

  it('explains a purchase that is not verified yet', async () => {
    services.api.verifyReceipt.mockRejectedValue(
      new ApiError('upstream_failed'),
    );

    await pressButton('Subscribe monthly');

    expect(screen.getByText(/won't be charged twice/)).toBeVisible();
  });

  it("restores the store account's purchase", async () => {
    services.billing.restore.mockResolvedValue([PURCHASE]);

    await pressButton('Restore');

    expect(screen.getByText("You're Premium")).toBeVisible();
  });

  it('explains that there is nothing to restore', async () => {
    await pressButton('Restore');

    expect(screen.getByText(/no subscription to restore/)).toBeVisible();
  });

  it('explains a purchase that is bound to another account', async () => {
    services.billing.restore.mockResolvedValue([PURCHASE]);
    services.api.verifyReceipt.mockRejectedValue(
      new ApiError('subscription_bound_to_other_account'),
    );

    await pressButton('Restore');

    expect(
      screen.getByText(/belongs to another Lunchward account/),
    ).toBeVisible();
  });
});

it.each([
  ['active', 18, /paid until 30 January 2027/],
  ['past_due', -1, /Update it in the store to keep Premium/],
  ['past_due', -4, /Premium is paused/],
  ['canceled', -1, /Your subscription has ended/],
])(
  'explains the status %s with a period end in %i days',
  async (status, days, expected) => {
    const currentPeriodEnd = toIsoString(NOW_MS + days * DAY_MS);
    storeAccount(services, buildEntitlement({ status, currentPeriodEnd }));

    await renderPremium();

    expect(screen.getByText(expected)).toBeVisible();
  },
);

describe('with a subscription', () => {
  beforeEach(async () => {
    storeAccount(services);
    await renderPremium();
  });

  it("opens the store's subscription page", async () => {
    await pressButton('Manage subscription');

    expect(services.billing.manage).toHaveBeenCalledTimes(1);
  });

  it.each(['Sign out', 'Delete account'])(
    'offers sign-in after "%s"',
    async name => {
      await pressButton(name);

      expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
    },
  );

  it('keeps the account if its deletion is not confirmed', async () => {
    services.dialogs.confirmAction.mockResolvedValue(false);

    await pressButton('Delete account');

    expect(services.api.deleteAccount).not.toHaveBeenCalled();
  });
});
