import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Coordinates } from '../../domain/geo/coordinates';
import { getCompassPoint } from '../../domain/geo/direction';
import { getBearingDeg, getDistanceM } from '../../domain/geo/geo';
import type { LocationFix } from '../../domain/geo/locationFix';
import { useFormatter } from '../../hooks/useFormatter';
import { useHeading } from '../../hooks/useHeading';
import { useTheme } from '../../hooks/useTheme';
import { radii, shadows, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { ArrowShape } from './ArrowShape';
import { BearingView } from './BearingView';
import { useDoorApproach } from './useDoorApproach';

/** The pill lies on a photo, which larger text would cover. */
const MAX_FONT_SCALE = 1.4;

interface DoorPointerProps {
  destination: Coordinates;
  arrivedAt: string;
}

/** Arrival fires up to 30 m from the place. This points the rest of the way. */
export function DoorPointer({ destination, arrivedAt }: DoorPointerProps) {
  const fix = useDoorApproach(destination, arrivedAt);

  return fix && <PointerPill fix={fix} destination={destination} />;
}

function PointerPill({
  fix,
  destination,
}: {
  fix: LocationFix;
  destination: Coordinates;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const heading = useHeading(destination, fix);
  const distance = useFormatter().formatDistance(
    getDistanceM(fix, destination),
  );
  const bearingDeg = getBearingDeg(fix, destination);
  const description = t('door.compassDistance', {
    distance,
    point: t(`compassPoints.${getCompassPoint(bearingDeg)}`),
  });
  const hasArrow = heading.atFixDeg !== null || heading.isStarting;

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={[styles.pill, { backgroundColor: colors.cardBackground }]}
    >
      {hasArrow && (
        <BearingView
          testID="door-arrow"
          bearingDeg={bearingDeg}
          heading={heading}
          style={styles.arrow}
        >
          <ArrowShape />
        </BearingView>
      )}
      <AppText
        variant="bodyStrong"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        isTabular
      >
        {hasArrow ? t('door.distance', { distance }) : description}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    boxShadow: shadows.card,
  },
  arrow: { width: 22, height: 22 },
});
