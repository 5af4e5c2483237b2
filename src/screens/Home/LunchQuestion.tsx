import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { VisitRow } from '../../components/place/VisitRow';
import type { Visit } from '../../domain/visits/visit';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../hooks/useStore';
import { selectStartOfTodayMs } from '../../store/device/deviceSlice';

/** Leads to Visit Detail, which has the verdict buttons. */
export function LunchQuestion({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatter();
  const todayMs = useAppSelector(selectStartOfTodayMs);
  const day = formatRelativeDay(visit.arrivedAt, todayMs);

  return (
    <Card>
      <VisitRow
        visit={visit}
        detail={`${day} · ${t('home.earlierLunch')}`}
        thumbnailSize={40}
      />
    </Card>
  );
}
