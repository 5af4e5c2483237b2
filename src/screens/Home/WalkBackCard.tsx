import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { InfoRow } from '../../components/InfoRow';
import { estimateWalkDurationS } from '../../domain/draw/walkingTime';
import { getDistanceM } from '../../domain/geo/geo';
import { buildWalkingDirectionsUrls } from '../../domain/places/mapsUrl';
import { useFormatter } from '../../hooks/useFormatter';
import { useOpenInMaps } from '../../hooks/useOpenInMaps';
import { useAppSelector } from '../../hooks/useStore';
import {
  selectLastLunch,
  selectWalkStart,
} from '../../store/draw/drawSelectors';

const MIN_DISTANCE_M = 50;

/** Shown while the user is away from the start of today's walk. */
export function WalkBackCard() {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const openInMaps = useOpenInMaps();
  const start = useAppSelector(selectWalkStart);
  const position = useAppSelector(
    state => state.device.latestFix ?? selectLastLunch(state)?.place,
  );
  const distanceM = start && position ? getDistanceM(position, start) : 0;
  if (!start || distanceM < MIN_DISTANCE_M) {
    return null;
  }
  const duration = formatDuration(estimateWalkDurationS(distanceM));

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
