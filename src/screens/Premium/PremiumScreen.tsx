import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Screen } from '../../components/Screen';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  selectPlanStatus,
  selectUser,
} from '../../store/account/accountSelectors';
import { syncAccount } from '../../store/account/subscriptionThunks';
import { AccountCard } from './AccountCard';
import { Benefits } from './Benefits';
import { PremiumHero } from './PremiumHero';
import { Subscription } from './Subscription';

export function PremiumScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const status = useAppSelector(selectPlanStatus);

  useFocusEffect(
    useCallback(() => {
      void dispatch(syncAccount());
    }, [dispatch]),
  );

  return (
    // A new user or status starts at the top, without the previous outcome message.
    <Screen key={`${user?.userId} ${status}`} edges={['bottom']}>
      <PremiumHero />
      {status !== 'free' && status !== 'active' && (
        <Banner
          tone={status === 'ended' ? 'info' : 'warning'}
          message={t(`premium.statusMessage.${status}`)}
        />
      )}
      <Benefits />
      <Subscription user={user} status={status} />
      {user && <AccountCard user={user} status={status} />}
    </Screen>
  );
}
