import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import type { PlanStatus } from '../../domain/account/planStatus';
import type { en } from '../../i18n/locales/en';
import type { BillingOutcome } from '../../store/account/billingSlice';

const restoreMessageKeys: Record<PlanStatus, keyof typeof en.premium.outcome> =
  {
    active: 'subscriptionActive',
    grace: 'paymentDue',
    onHold: 'paymentDue',
    free: 'noSubscription',
    ended: 'noSubscription',
    pending: 'noSubscription',
    unconfirmed: 'checkFailed',
    verifying: 'checkFailed',
  };

interface OutcomeBannerProps {
  outcome: BillingOutcome;
  status: PlanStatus;
}

export function OutcomeBanner({ outcome, status }: OutcomeBannerProps) {
  const { t } = useTranslation();
  const key =
    outcome === 'restoreCompleted' ? restoreMessageKeys[status] : outcome;

  return (
    <Banner
      tone={key === 'subscriptionActive' ? 'info' : 'warning'}
      message={t(`premium.outcome.${key}`)}
    />
  );
}
