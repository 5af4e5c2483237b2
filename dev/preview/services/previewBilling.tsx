import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  createSimulatedStoreBilling,
  type PurchaseOutcome,
  type SimulatedStoreBilling,
} from '../../fakes/simulatedStoreBilling';
import { PurchaseSheet } from '../phone/PurchaseSheet';
import type { Simulator } from '../simulator/simulator';

/** Creates a simulated store that is unreachable while the simulator is offline. */
export function createPreviewBilling({
  devApi,
  logEvent,
  settings,
  systemUi,
}: Simulator): SimulatedStoreBilling {
  const billing = createSimulatedStoreBilling({
    devApi,
    storage: AsyncStorage,
    store: 'app_store',
    storeAccountId: settings.getState().storeAccountId,
    requestOutcome: () =>
      systemUi.showDialog<PurchaseOutcome>(close => (
        <PurchaseSheet onClose={close} />
      )),
    openSubscriptions() {
      logEvent('Store', 'Subscription page opened');
      systemUi.showNotice({
        title: 'Subscriptions',
        text: 'A phone opens the store here. Change the subscription in the simulator.',
      });
      return Promise.resolve();
    },
  });

  function sendIfOnline<Result>(sendRequest: () => Promise<Result>) {
    return settings.getState().isOffline
      ? Promise.reject(new Error('The simulated store is unreachable'))
      : sendRequest();
  }

  return {
    ...billing,
    getProduct: () => sendIfOnline(() => billing.getProduct()),
    purchase: accountToken =>
      sendIfOnline(() => billing.purchase(accountToken)),
    restore: () => sendIfOnline(() => billing.restore()),
  };
}
