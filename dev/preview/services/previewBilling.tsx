import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  createSimulatedStoreBilling,
  type PurchaseOutcome,
} from '../../fakes/simulatedStoreBilling';
import { PurchaseSheet } from '../phone/PurchaseSheet';
import type { Simulator } from '../simulator/simulator';

export function createPreviewBilling({
  devApi,
  logEvent,
  settings,
  systemUi,
}: Simulator) {
  return createSimulatedStoreBilling({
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
}
