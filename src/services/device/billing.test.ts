import { DeviceEventEmitter, Linking, Platform } from 'react-native';
import { billing } from './billing';
import { NativeBilling } from './specs/NativeBilling';

jest.mock('./specs/NativeBilling', () => ({
  NativeBilling: {
    getDisplayPrice: jest.fn(),
    purchaseProduct: jest.fn(),
    restorePurchases: jest.fn(),
    getUnfinishedPurchases: jest.fn(),
    finishTransaction: jest.fn(),
    onPurchasesChanged: jest.fn(),
  },
}));

const nativeModule = jest.mocked(NativeBilling);
const purchase = { transactionId: '1001', receipt: 'receipt' };
const USER_ID = '3f0c1f0e-8a55-4c57-9d0b-6f1f4a2b7c11';

beforeEach(() => jest.clearAllMocks());

describe.each([
  ['ios', 'app_store', 'apps.apple.com'],
  ['android', 'play_store', 'play.google.com'],
] as const)('on %s', (os, store, host) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', os);
  });

  it('returns a completed purchase with its store', async () => {
    nativeModule.purchaseProduct.mockResolvedValue({
      status: 'purchased',
      purchase,
    });

    expect(await billing.purchase(USER_ID)).toEqual({
      status: 'purchased',
      purchase: { ...purchase, store },
    });
  });

  it('returns restored purchases with their store', async () => {
    nativeModule.restorePurchases.mockResolvedValue([purchase]);

    expect(await billing.restore()).toEqual([{ ...purchase, store }]);
  });

  it('returns unfinished purchases without the prompt of a restore', async () => {
    nativeModule.getUnfinishedPurchases.mockResolvedValue([purchase]);

    expect(await billing.getUnfinishedPurchases()).toEqual([
      { ...purchase, store },
    ]);
    expect(nativeModule.restorePurchases).not.toHaveBeenCalled();
  });

  it("opens the store's subscription page", async () => {
    await billing.manage();

    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining(host));
  });
});

it('returns the price as the store formats it', async () => {
  nativeModule.getDisplayPrice.mockResolvedValue('¥300');

  expect(await billing.getProduct()).toEqual({ displayPrice: '¥300' });
});

it('purchases the monthly product for the user', async () => {
  nativeModule.purchaseProduct.mockResolvedValue({ status: 'pending' });

  await billing.purchase(USER_ID);

  expect(nativeModule.purchaseProduct).toHaveBeenCalledWith(
    'app.lunchward.premium.monthly',
    USER_ID,
  );
});

it.each(['pending', 'canceled'] as const)(
  'reports a %s purchase',
  async status => {
    nativeModule.purchaseProduct.mockResolvedValue({ status });

    expect(await billing.purchase(USER_ID)).toEqual({ status });
  },
);

it('returns the existing purchase of an owned product', async () => {
  nativeModule.purchaseProduct.mockResolvedValue({ status: 'owned' });
  nativeModule.restorePurchases.mockResolvedValue([purchase]);

  expect(await billing.purchase(USER_ID)).toMatchObject({
    status: 'purchased',
    purchase,
  });
});

it('reports an owned product without a paid purchase as pending', async () => {
  nativeModule.purchaseProduct.mockResolvedValue({ status: 'owned' });
  nativeModule.restorePurchases.mockResolvedValue([]);

  expect(await billing.purchase(USER_ID)).toEqual({ status: 'pending' });
});

it('rejects a completed purchase without a receipt', async () => {
  nativeModule.purchaseProduct.mockResolvedValue({ status: 'purchased' });

  await expect(billing.purchase(USER_ID)).rejects.toThrow('no receipt');
});

it('finishes a purchase by its transaction ID', async () => {
  await billing.finishPurchase({ ...purchase, store: 'app_store' });

  expect(nativeModule.finishTransaction).toHaveBeenCalledWith('1001');
});

it('reports purchase changes until unsubscribed', () => {
  nativeModule.onPurchasesChanged.mockImplementation(handler =>
    DeviceEventEmitter.addListener('purchasesChanged', handler),
  );
  const listener = jest.fn();
  const unsubscribe = billing.watchPurchases(listener);

  DeviceEventEmitter.emit('purchasesChanged');
  unsubscribe();
  DeviceEventEmitter.emit('purchasesChanged');

  expect(listener).toHaveBeenCalledTimes(1);
});
