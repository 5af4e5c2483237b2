import type {
  Billing,
  KeyValueStorage,
  PurchaseResult,
  StorePurchase,
} from '../../src/services/types';
import type { DevApi } from '../devApi';
import { createEmitter } from './emitter';

export const DISPLAY_PRICE = '$1.99';
const STORAGE_KEY = 'simulated-store/queue';

export type PurchaseOutcome = PurchaseResult['status'];

interface PurchaseQueue {
  /** The account token of the purchase that awaits approval. */
  pendingAccountToken: string | null;
  unfinishedPurchases: StorePurchase[];
}

interface SimulatedStoreOptions {
  devApi: Pick<DevApi, 'createPurchase' | 'listPurchases'>;
  storage: Pick<KeyValueStorage, 'multiGet' | 'setItem'>;
  store: StorePurchase['store'];
  storeAccountId: string;
  /** Replaces the store's purchase sheet. */
  requestOutcome: () => Promise<PurchaseOutcome>;
  /** Replaces the store's subscription page. */
  openSubscriptions: () => Promise<void>;
}

export interface SimulatedStoreBilling extends Billing {
  /** Resolves to false if no purchase is pending. */
  approvePendingPurchase(): Promise<boolean>;
}

/** Creates a `Billing` whose purchases are recorded by the development server's fake stores. */
export function createSimulatedStoreBilling({
  devApi,
  storage,
  store,
  storeAccountId,
  requestOutcome,
  openSubscriptions,
}: SimulatedStoreOptions): SimulatedStoreBilling {
  const approvals = createEmitter<void>();

  async function readQueue(): Promise<PurchaseQueue> {
    const [entry] = await storage.multiGet([STORAGE_KEY]);
    return entry?.[1]
      ? (JSON.parse(entry[1]) as PurchaseQueue)
      : { pendingAccountToken: null, unfinishedPurchases: [] };
  }

  async function updateQueue(changes: Partial<PurchaseQueue>) {
    const queue = await readQueue();
    await storage.setItem(
      STORAGE_KEY,
      JSON.stringify({ ...queue, ...changes }),
    );
  }

  async function getUnfinishedPurchases() {
    return (await readQueue()).unfinishedPurchases;
  }

  async function createPurchase(accountToken: string) {
    const purchase = await devApi.createPurchase({
      store,
      storeAccountId,
      accountToken,
    });
    await updateQueue({
      pendingAccountToken: null,
      unfinishedPurchases: [...(await getUnfinishedPurchases()), purchase],
    });
    return purchase;
  }

  return {
    getProduct: () => Promise.resolve({ displayPrice: DISPLAY_PRICE }),
    async purchase(accountToken) {
      const status = await requestOutcome();
      if (status === 'purchased') {
        return { status, purchase: await createPurchase(accountToken) };
      }
      if (status === 'pending') {
        await updateQueue({ pendingAccountToken: accountToken });
      }
      return { status };
    },
    restore: () => devApi.listPurchases(storeAccountId),
    manage: openSubscriptions,
    getUnfinishedPurchases,
    async finishPurchase({ transactionId }) {
      const purchases = await getUnfinishedPurchases();
      await updateQueue({
        unfinishedPurchases: purchases.filter(
          purchase => purchase.transactionId !== transactionId,
        ),
      });
    },
    watchPurchases: approvals.subscribe,
    async approvePendingPurchase() {
      const { pendingAccountToken } = await readQueue();
      if (pendingAccountToken === null) {
        return false;
      }
      await createPurchase(pendingAccountToken);
      approvals.emit();
      return true;
    },
  };
}
