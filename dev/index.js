import AsyncStorage from '@react-native-async-storage/async-storage';
import { Alert, Platform } from 'react-native';
import { buildSettings } from '../src/services/device/buildSettings';
import { createDeviceServices } from '../src/services/device/createDeviceServices';
import { registerApp } from '../src/registerApp';
import { createDevApi } from './devApi';
import {
  createSimulatedStoreBilling,
  DISPLAY_PRICE,
} from './fakes/simulatedStoreBilling';

const APPROVAL_DELAY_MS = 15_000;

const devApi = createDevApi(buildSettings.apiBaseUrl);
const storeAccountId = `development-${Platform.OS}`;

/** Shows an alert with a button for each entry of `labels`. Resolves to the chosen key. */
function requestChoice(message, labels) {
  return new Promise(resolve => {
    const buttons = Object.entries(labels).map(([key, text]) => ({
      text,
      onPress: () => resolve(key),
    }));
    Alert.alert('Simulated store', message, buttons);
  });
}

const billing = createSimulatedStoreBilling({
  devApi,
  storage: AsyncStorage,
  store: Platform.OS === 'ios' ? 'app_store' : 'play_store',
  storeAccountId,
  async requestOutcome() {
    const outcome = await requestChoice(
      `Lunchward Premium, ${DISPLAY_PRICE} a month. Nothing is charged.`,
      { pending: 'Ask to Buy', canceled: 'Cancel', purchased: 'Subscribe' },
    );
    if (outcome === 'pending') {
      setTimeout(() => billing.approvePendingPurchase(), APPROVAL_DELAY_MS);
    }
    return outcome;
  },
  async openSubscriptions() {
    // An Android alert has at most three buttons.
    const group = await requestChoice('What happens to the subscription?', {
      failed: 'A payment fails',
      other: 'It renews or ends',
    });
    const state = await requestChoice(
      'Set the state of the subscription.',
      group === 'failed'
        ? { past_due: 'Past due', on_hold: 'On hold' }
        : { canceled: 'Canceled', ended: 'Ended', active: 'Active' },
    );
    await devApi.setSubscriptionState(storeAccountId, state);
  },
});

registerApp(() => ({ ...createDeviceServices(), billing }));
