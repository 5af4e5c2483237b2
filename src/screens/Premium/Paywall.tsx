import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Benefits } from './Benefits';
import { Offer } from './Offer';
import { PremiumHero } from './PremiumHero';

export function Paywall({ hasEnded }: { hasEnded: boolean }) {
  const { t } = useTranslation();

  return (
    <>
      <PremiumHero
        title={t('premium.offerTitle')}
        detail={t('premium.offerDetail')}
      />
      {hasEnded && (
        <Banner tone="info" message={t('premium.statusMessage.ended')} />
      )}
      <Benefits />
      <Offer />
    </>
  );
}
