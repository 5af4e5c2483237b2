import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { InfoRow } from '../../components/InfoRow';
import { estimateWalkDurationS } from '../../domain/draw/walkingTime';
import type { Coordinates } from '../../domain/geo/coordinates';
import { getDistanceM } from '../../domain/geo/geo';
import { buildWalkingDirectionsUrls } from '../../domain/places/mapsUrl';
import { useFormatter } from '../../hooks/useFormatter';
import { useOpenInMaps } from '../../hooks/useOpenInMaps';
import { useAppSelector } from '../../hooks/useStore';
import { selectWalkStart } from '../../store/draw/drawSelectors';

export function WalkBackCard({ position }: { position: Coordinates }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const openInMaps = useOpenInMaps();
  const start = useAppSelector(selectWalkStart);
  if (!start) {
    return null;
  }
  const duration = formatDuration(
    estimateWalkDurationS(getDistanceM(position, start)),
  );

  return (
    <Card>
      <InfoRow
        icon="walk"
        title={t('home.walkBack')}
        detail={t('home.walkBackDetail', { duration })}
        trailingIcon="forward"
        onPress={() => openInMaps(buildWalkingDirectionsUrls(start))}
      />
    </Card>
  );
}
