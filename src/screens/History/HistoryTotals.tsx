import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StatCard } from '../../components/StatCard';
import { getVisitTotals } from '../../domain/visits/history';
import type { Visit } from '../../domain/visits/visit';
import { useFormatter } from '../../hooks/useFormatter';

export function HistoryTotals({ visits }: { visits: Visit[] }) {
  const { t } = useTranslation();
  const { formatInteger, formatDistance } = useFormatter();
  const { visitCount, cuisineCount, walkedM } = useMemo(
    () => getVisitTotals(visits),
    [visits],
  );

  return (
    <StatCard
      stats={[
        {
          value: formatInteger(visitCount),
          label: t('history.visitCount', { count: visitCount }),
        },
        {
          value: formatInteger(cuisineCount),
          label: t('history.cuisineCount', { count: cuisineCount }),
        },
        { value: formatDistance(walkedM), label: t('history.walked') },
      ]}
    />
  );
}
