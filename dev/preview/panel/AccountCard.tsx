import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import type { SubscriptionState } from '../../devApi';
import type { SimulatedStoreBilling } from '../../fakes/simulatedStoreBilling';
import type { Simulator } from '../simulator/simulator';
import { Card } from './Card';
import { SignInCode } from './SignInCode';

const SUBSCRIPTION_OPTIONS = [
  { state: 'active', label: 'Active' },
  { state: 'canceled', label: 'Canceled' },
  { state: 'past_due', label: 'Past due' },
  { state: 'on_hold', label: 'On hold' },
  { state: 'ended', label: 'Ended' },
] as const;

interface AccountCardProps {
  simulator: Simulator;
  billing: SimulatedStoreBilling;
}

export function AccountCard({ simulator, billing }: AccountCardProps) {
  const { devApi, logError, logEvent, reenterForeground, settings } = simulator;

  async function setSubscriptionState(state: SubscriptionState) {
    const { storeAccountId } = settings.getState();
    const isUpdated = await devApi.setSubscriptionState(storeAccountId, state);
    logEvent(
      'Store',
      isUpdated ? `Subscription: ${state}` : 'Subscribe in the app first',
    );
    reenterForeground();
  }

  async function approvePurchase() {
    const isApproved = await billing.approvePendingPurchase();
    logEvent(
      'Store',
      isApproved ? 'Purchase approved' : 'No purchase is pending',
    );
  }

  return (
    <Card title="Mail and store" icon={faUser}>
      <SignInCode simulator={simulator} />
      <div className="row" role="group" aria-label="Subscription">
        Subscription
        <div className="actions">
          {SUBSCRIPTION_OPTIONS.map(({ state, label }) => (
            <button
              key={state}
              onClick={() => void setSubscriptionState(state).catch(logError)}
            >
              {label}
            </button>
          ))}
        </div>
      </div>
      <button onClick={() => void approvePurchase().catch(logError)}>
        Approve pending purchase
      </button>
    </Card>
  );
}
