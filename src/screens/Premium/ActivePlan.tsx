import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { InfoRow, RowDivider } from '../../components/InfoRow';
import { getPlanTerm } from '../../domain/account/planStatus';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../hooks/useStore';
import { selectEntitlement } from '../../store/account/accountSelectors';
import { createFeatureAction } from './featureNavigation';
import { PremiumHero } from './PremiumHero';
import { UpdatePaymentButton } from './UpdatePaymentButton';

/** A subscriber's plan, with links to the features that it unlocks. */
export function ActivePlan({ isPastDue }: { isPastDue: boolean }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useNavigation();
  const entitlement = useAppSelector(selectEntitlement);
  const term = entitlement && getPlanTerm(entitlement);
  useAnnouncement(t('premium.activeTitle'));

  return (
    <>
      <PremiumHero
        title={t('premium.activeTitle')}
        detail={
          term
            ? t(`premium.term.${term.kind}`, { date: formatDate(term.date) })
            : t('premium.plan')
        }
      />
      {isPastDue && (
        <>
          <Banner message={t('premium.statusMessage.grace')} />
          <UpdatePaymentButton />
        </>
      )}
      <Card>
        <InfoRow
          icon="filters"
          title={t('screens.Filters')}
          detail={t('premium.filtersDetail')}
          trailingIcon="forward"
          onPress={() => navigation.dispatch(createFeatureAction('filters'))}
        />
        <RowDivider />
        <InfoRow
          icon="history"
          title={t('screens.History')}
          detail={t('premium.historyDetail')}
          trailingIcon="forward"
          onPress={() => navigation.dispatch(createFeatureAction('history'))}
        />
      </Card>
    </>
  );
}
