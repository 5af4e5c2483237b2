import { useTranslation } from 'react-i18next';
import { StateView } from '../../components/StateView';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { BillingButton } from './BillingButton';
import { UpdatePaymentButton } from './UpdatePaymentButton';

const illustrations = {
  onHold: 'lock',
  pending: 'hourglass',
  unconfirmed: 'antenna',
  verifying: 'crown',
} as const;

/** Explains why premium is locked for a user who has, or may have, a subscription. */
export function InactivePlan({
  status,
}: {
  status: keyof typeof illustrations;
}) {
  const { t } = useTranslation();
  const title = t(`premium.status.${status}`);
  useAnnouncement(title);

  return (
    <StateView
      illustration={illustrations[status]}
      title={title}
      message={t(`premium.statusMessage.${status}`)}
    >
      {status === 'onHold' && <UpdatePaymentButton />}
      {status === 'pending' && (
        <BillingButton
          operation="purchase"
          variant="secondary"
          label={t('premium.retryPurchase')}
        />
      )}
      {(status === 'unconfirmed' || status === 'verifying') && (
        <BillingButton operation="check" label={t('premium.checkNow')} />
      )}
    </StateView>
  );
}
