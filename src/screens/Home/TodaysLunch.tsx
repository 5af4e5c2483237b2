import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { VisitRow } from '../../components/place/VisitRow';
import { useAppSelector } from '../../hooks/useStore';
import { selectTodaysVisit } from '../../store/visits/visitsSelectors';

export function TodaysLunch() {
  const { t } = useTranslation();
  const visit = useAppSelector(selectTodaysVisit);

  return (
    visit && (
      <Card>
        <VisitRow
          visit={visit}
          detail={t('home.todaysLunch')}
          thumbnailSize={40}
        />
      </Card>
    )
  );
}
