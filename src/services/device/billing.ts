import { Linking, Platform } from 'react-native';
import type { Billing, PurchaseResult, StorePurchase } from '../types';
import { NativeBilling, type NativePurchase } from './specs/NativeBilling';

const PRODUCT_ID = 'app.lunchward.premium.monthly';

const MANAGEMENT_URLS = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  play_store: 'https://play.google.com/store/account/subscriptions',
};

function getStore(): StorePurchase['store'] {
  return Platform.OS === 'ios' ? 'app_store' : 'play_store';
}

function addStore(purchase: NativePurchase): StorePurchase {
  return { ...purchase, store: getStore() };
}

async function restorePurchases(): Promise<StorePurchase[]> {
  const purchases = await NativeBilling.restorePurchases(PRODUCT_ID);
  return purchases.map(addStore);
}

async function purchaseProduct(accountToken: string): Promise<PurchaseResult> {
  const { status, purchase } = await NativeBilling.purchaseProduct(
    PRODUCT_ID,
    accountToken,
  );

  switch (status) {
    case 'purchased':
      if (!purchase) {
        throw new Error(`Purchase of ${PRODUCT_ID} returned no receipt`);
      }
      return { status, purchase: addStore(purchase) };
    case 'owned': {
      // An owned product without a paid purchase is awaiting its payment.
      const [paidPurchase] = await restorePurchases();
      return paidPurchase
        ? { status: 'purchased', purchase: paidPurchase }
        : { status: 'pending' };
    }
    default:
      return { status };
  }
}

export const billing: Billing = {
  purchase: purchaseProduct,
  restore: restorePurchases,

  async getProduct() {
    return { displayPrice: await NativeBilling.getDisplayPrice(PRODUCT_ID) };
  },

  async manage() {
    await Linking.openURL(MANAGEMENT_URLS[getStore()]);
  },

  async getUnfinishedPurchases() {
    const purchases = await NativeBilling.getUnfinishedPurchases(PRODUCT_ID);
    return purchases.map(addStore);
  },

  finishPurchase: ({ transactionId }) =>
    NativeBilling.finishTransaction(transactionId),

  watchPurchases(listener) {
    const subscription = NativeBilling.onPurchasesChanged(listener);
    return () => subscription.remove();
  },
};
