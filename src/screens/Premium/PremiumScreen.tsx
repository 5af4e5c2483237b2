import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { Screen } from '../../components/Screen';
import type { PlanStatus } from '../../domain/account/planStatus';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { RootScreenProps } from '../../navigation/types';
import {
  selectPlanStatus,
  selectUser,
} from '../../store/account/accountSelectors';
import {
  outcomeChanged,
  selectBillingOutcome,
} from '../../store/account/billingSlice';
import { syncAccount } from '../../store/account/subscriptionThunks';
import { AccountCard } from './AccountCard';
import { ActivePlan } from './ActivePlan';
import { InactivePlan } from './InactivePlan';
import { OutcomeBanner } from './OutcomeBanner';
import { Paywall } from './Paywall';
import { SubscriptionLinks } from './SubscriptionLinks';
import { useReturnToFeature } from './featureNavigation';

export function PremiumScreen({ route }: RootScreenProps<'Premium'>) {
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const status = useAppSelector(selectPlanStatus);
  const outcome = useAppSelector(selectBillingOutcome);
  const scrollRef = useRef<ScrollView>(null);
  useReturnToFeature(route.params?.feature);

  useEffect(() => {
    void dispatch(syncAccount());
    return () => void dispatch(outcomeChanged(null));
  }, [dispatch]);

  useEffect(() => {
    if (outcome) {
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    }
  }, [outcome]);

  return (
    // A new user or status starts at the top.
    <Screen
      key={`${user?.userId} ${status}`}
      edges={['bottom']}
      scrollRef={scrollRef}
    >
      {outcome && <OutcomeBanner outcome={outcome} status={status} />}
      <PlanView status={status} />
      <SubscriptionLinks />
      {user && <AccountCard user={user} status={status} />}
    </Screen>
  );
}

function PlanView({ status }: { status: PlanStatus }) {
  switch (status) {
    case 'free':
    case 'ended':
      return <Paywall hasEnded={status === 'ended'} />;
    case 'active':
    case 'grace':
      return <ActivePlan isPastDue={status === 'grace'} />;
    default:
      return <InactivePlan status={status} />;
  }
}
