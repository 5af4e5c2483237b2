import { screen } from '@testing-library/react-native';
import {
  buildEntitlement,
  FREE_ENTITLEMENT,
  ON_HOLD_ENTITLEMENT,
  PURCHASE,
  USER,
} from '../../../test/accountBuilders';
import {
  enterText,
  pressButton,
  relaunchApp,
  renderApp,
  runInApp,
} from '../../../test/renderApp';
import { storeAccount } from '../../../test/storedData';
import { createTestServices } from '../../../test/testServices';
import { ApiError } from '../../services/api/apiError';

let services;

beforeEach(() => {
  services = createTestServices();
});

async function renderPremium() {
  await renderApp(services);
  await pressButton(/Premium/);
}

async function completeSignIn() {
  await enterText('Email address', USER.email);
  await pressButton('Send code');
  await enterText('6-digit code', '123456');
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

describe('signing in', () => {
  beforeEach(renderPremium);

  it('continues to the purchase', async () => {
    await pressButton('Sign in');
    await completeSignIn();

    expect(screen.getByText("You're Premium")).toBeVisible();
  });

  it('continues to Restore instead if the user came to restore', async () => {
    await pressButton('Restore');
    await completeSignIn();

    expect(screen.getByText(/no active subscription to restore/)).toBeVisible();
    expect(services.billing.purchase).not.toHaveBeenCalled();
  });

  it('offers no subscription while the plan is unknown', async () => {
    services.api.getEntitlement.mockRejectedValue(
      new ApiError('network_error'),
    );

    await pressButton('Sign in');
    await completeSignIn();

    expect(screen.getByText(/couldn't confirm your plan/)).toBeVisible();
    expect(screen.queryByText('Subscribe monthly')).toBeNull();
  });
});

describe('opened from a locked feature', () => {
  async function unlockFeature() {
    await pressButton('Unlock with Premium');
    await pressButton('Sign in');
    await completeSignIn();
  }

  beforeEach(() => renderApp(services));

  it('returns to Filters after a purchase', async () => {
    await pressButton(/^Filters/);

    await unlockFeature();

    expect(screen.getByRole('radio', { name: '4.5+' })).toBeVisible();
  });

  it('returns to History after a subscriber signs in', async () => {
    services.server.entitlement = buildEntitlement();
    await pressButton('History');

    await unlockFeature();

    expect(screen.getByText(/No visits yet/)).toBeVisible();
  });
});

describe('on the free plan', () => {
  beforeEach(async () => {
    storeAccount(services, FREE_ENTITLEMENT);
    await renderPremium();
  });

  it('unlocks premium with a purchase', async () => {
    await pressButton('Subscribe monthly');

    expect(screen.getByText("You're Premium")).toBeVisible();
  });

  it('reports nothing after a cancelled purchase', async () => {
    services.billing.purchase.mockResolvedValue({ status: 'canceled' });

    await pressButton('Subscribe monthly');

    expect(screen.queryByText(/couldn't|waiting for approval/)).toBeNull();
    expect(
      screen.getByRole('button', { name: 'Subscribe monthly' }),
    ).toBeEnabled();
  });

  describe('after a pending purchase', () => {
    beforeEach(async () => {
      services.billing.purchase.mockResolvedValue({ status: 'pending' });
      await pressButton('Subscribe monthly');
    });

    it('says so after a restart', async () => {
      await relaunchApp(services);
      await pressButton(/Premium/);

      expect(screen.getByText(/waiting for approval/)).toBeVisible();
      expect(screen.queryByText('Subscribe monthly')).toBeNull();
    });

    it('unlocks premium when it is approved', async () => {
      services.billing.getUnfinishedPurchases.mockResolvedValue([PURCHASE]);

      await runInApp(() => services.purchaseUpdates.emit());

      expect(screen.getByText("You're Premium")).toBeVisible();
    });

    it('allows another attempt, in case it was declined', async () => {
      await pressButton('Declined? Try again');

      expect(services.billing.purchase).toHaveBeenCalledTimes(2);
    });
  });

  it('explains a store failure', async () => {
    services.billing.purchase.mockRejectedValue(new Error('Store failed'));

    await pressButton('Subscribe monthly');

    expect(screen.getByText(/store couldn't complete/)).toBeVisible();
  });

  describe('after a purchase that is not verified yet', () => {
    beforeEach(async () => {
      services.api.verifyReceipt.mockRejectedValueOnce(
        new ApiError('upstream_failed'),
      );
      await pressButton('Subscribe monthly');
    });

    it('says so instead of offering a subscription', () => {
      expect(screen.getByText(/won't be charged twice/)).toBeVisible();
      expect(screen.queryByText('Subscribe monthly')).toBeNull();
    });

    it('verifies it on request', async () => {
      await pressButton('Check now');

      expect(screen.getByText("You're Premium")).toBeVisible();
    });
  });

  it("restores the store account's purchase", async () => {
    services.billing.restore.mockResolvedValue([PURCHASE]);

    await pressButton('Restore');

    expect(screen.getByText("You're Premium")).toBeVisible();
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
  ['renewing', buildEntitlement(), /renews on 30 January 2027/],
  [
    'not renewing',
    buildEntitlement({ willRenew: false }),
    /ends on 30 January 2027/,
  ],
  ['past due', buildEntitlement({ status: 'past_due' }), /to keep Premium/],
  ['on hold', ON_HOLD_ENTITLEMENT, /Update it in the store to continue/],
  [
    'ended',
    buildEntitlement({ status: 'canceled' }),
    /Your subscription has ended/,
  ],
])(
  'explains a subscription that is %s',
  async (_title, entitlement, expected) => {
    storeAccount(services, entitlement);

    await renderPremium();

    expect(screen.getByText(expected)).toBeVisible();
  },
);

it.each([
  ['active', buildEntitlement(), 'Your subscription is active.'],
  [
    'past due',
    buildEntitlement({ status: 'past_due' }),
    /a payment is past due/,
  ],
  ['on hold', ON_HOLD_ENTITLEMENT, /a payment is past due/],
])(
  'Restore reports a subscription that is %s',
  async (_title, entitlement, expected) => {
    storeAccount(services, entitlement);
    await renderPremium();

    await pressButton('Restore');

    expect(screen.getByText(expected)).toBeVisible();
  },
);

describe('with a subscription', () => {
  beforeEach(async () => {
    storeAccount(services);
    await renderPremium();
  });

  it('links to the unlocked features', async () => {
    await pressButton(/^History/);

    expect(screen.getByText(/No visits yet/)).toBeVisible();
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
