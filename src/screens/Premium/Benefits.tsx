import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InfoRow } from '../../components/InfoRow';
import { MAX_RADIUS_M, MIN_RADIUS_M } from '../../domain/draw/filters';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../hooks/useStore';
import { selectVisitCount } from '../../store/visits/visitsSelectors';

export function Benefits() {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const visitCount = useAppSelector(selectVisitCount);

  return (
    <View>
      <InfoRow
        icon="filters"
        title={t('premium.filtersTitle')}
        detail={t('premium.filtersDetail')}
      />
      <InfoRow
        icon="walk"
        title={t('premium.radiusTitle')}
        detail={t('premium.radiusDetail', {
          min: formatDistance(MIN_RADIUS_M),
          max: formatDistance(MAX_RADIUS_M),
        })}
      />
      <InfoRow
        icon="history"
        title={t('premium.historyTitle')}
        detail={
          visitCount > 0
            ? t('premium.waitingVisits', { count: visitCount })
            : t('premium.historyDetail')
        }
      />
    </View>
  );
}
