import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsCompact } from '../../hooks/useIsCompact';
import type { Walk } from '../../store/guidance/guidanceSelectors';
import { spacing } from '../../theme/tokens';
import { getWalkColors } from './walkColors';

/** On a shorter screen, the display size would take its space from the compass. */
const MIN_DISPLAY_TYPE_HEIGHT = 700;

export function WalkDistances({ walk }: { walk: Walk }) {
  const { t } = useTranslation();
  const { value, unit } = useFormatter().formatDistanceParts(
    walk.straightLineM,
  );
  const { height } = useSafeAreaFrame();
  const hasSpace = !useIsCompact() && height >= MIN_DISPLAY_TYPE_HEIGHT;
  const { text, secondaryText } = getWalkColors(walk);

  return (
    <View style={styles.distances}>
      <View accessible style={styles.distance}>
        <AppText
          variant={hasSpace ? 'display' : 'title'}
          color={text}
          isTabular
        >
          {value}
        </AppText>
        <AppText
          variant={hasSpace ? 'heading' : 'headline'}
          color={secondaryText}
        >
          {t('navigate.unitAway', { unit })}
        </AppText>
      </View>
      <RemainingWalk walk={walk} />
    </View>
  );
}

function RemainingWalk({ walk }: { walk: Walk }) {
  const { t } = useTranslation();
  const { formatClockTime, formatDistance, formatDuration } = useFormatter();
  const variant = useIsCompact() ? 'label' : 'bodyStrong';

  if (walk.remaining === null) {
    return (
      walk.instruction.action === 'return_to_route' && (
        <AppText variant={variant} isCentered>
          {t(
            walk.rerouteStatus === 'pending'
              ? 'navigate.updating'
              : 'navigate.offRoute',
          )}
        </AppText>
      )
    );
  }

  const values = {
    distance: formatDistance(walk.remaining.distanceM),
    duration: formatDuration(walk.remaining.durationS),
    time: formatClockTime(walk.arrivalMs),
  };
  return (
    <AppText
      aria-label={t('navigate.remainingLabel', values)}
      variant={variant}
      color={getWalkColors(walk).text}
      isCentered
      isTabular
    >
      {t('navigate.remaining', values)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  distances: { paddingBottom: spacing.xs },
  distance: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});
