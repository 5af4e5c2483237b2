import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type NativePurchase = {
  transactionId: string;
  /** The signed transaction (App Store) or the purchase token (Google Play). */
  receipt: string;
};

export type NativePurchaseResult = {
  /** Only Google Play reports 'owned': the store account already has the product. */
  status: 'purchased' | 'pending' | 'canceled' | 'owned';
  /** Present if `status` is 'purchased'. */
  purchase?: NativePurchase;
};

export interface Spec extends TurboModule {
  getDisplayPrice(productId: string): Promise<string>;
  purchaseProduct(
    productId: string,
    accountToken: string,
  ): Promise<NativePurchaseResult>;
  /** Prompts for store credentials on iOS, never on Android. */
  restorePurchases(productId: string): Promise<NativePurchase[]>;
  getUnfinishedPurchases(productId: string): Promise<NativePurchase[]>;
  finishTransaction(transactionId: string): Promise<void>;
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export const NativeBilling = TurboModuleRegistry.getEnforcing<Spec>('Billing');
