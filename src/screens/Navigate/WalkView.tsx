import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { GoogleMapsAttribution } from '../../components/GoogleMapsAttribution';
import { Screen } from '../../components/Screen';
import { StatCard } from '../../components/StatCard';
import { StateView } from '../../components/StateView';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsOffline } from '../../store/device/deviceSlice';
import { recordArrival } from '../../store/draw/drawThunks';
import { selectWalk, type Walk } from '../../store/guidance/guidanceSelectors';
import { spacing } from '../../theme/tokens';
import { Compass } from './Compass';
import { GiveUpButton } from './GiveUpButton';
import { InstructionCard } from './InstructionCard';

export function WalkView() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const walk = useAppSelector(selectWalk);
  if (!walk) {
    return null;
  }
  if (!walk.hasPosition) {
    return (
      <Screen edges={['top']} title={t('screens.Navigate')}>
        <StateView
          illustration="satellite"
          title={t('navigate.locatingTitle')}
          message={t('navigate.locatingMessage')}
        >
          <GiveUpButton />
        </StateView>
      </Screen>
    );
  }

  return (
    <Screen edges={['top']}>
      <InstructionCard walk={walk} />
      {isOffline && <Banner message={t('navigate.offline')} />}
      {walk.isSignalWeak && <Banner message={t('navigate.weakSignal')} />}
      <Compass walk={walk} />
      <StraightLineDistance distanceM={walk.straightLineM} />
      {walk.isAtRouteEnd ? (
        <Button
          label={t('navigate.confirmArrival')}
          onPress={() => dispatch(recordArrival())}
        />
      ) : (
        !walk.isLocating && <RemainingWalk walk={walk} />
      )}
      <View>
        <GiveUpButton />
        <AppText variant="caption" color="textSecondary" isCentered>
          {[t('navigate.walkingCaution'), ...(walk.warnings ?? [])].join(' ')}
        </AppText>
        <GoogleMapsAttribution />
      </View>
    </Screen>
  );
}

function StraightLineDistance({ distanceM }: { distanceM: number }) {
  const { t } = useTranslation();
  const { value, unit } = useFormatter().formatDistanceParts(distanceM);
  const isCompact = useIsCompact();

  return (
    <View accessible>
      <View style={styles.distance}>
        <AppText variant={isCompact ? 'title' : 'display'} isTabular>
          {value}
        </AppText>
        <AppText variant="heading" color="textSecondary">
          {unit}
        </AppText>
      </View>
      <AppText variant="detail" color="textSecondary" isCentered>
        {t('navigate.straightLine')}
      </AppText>
    </View>
  );
}

function RemainingWalk({ walk }: { walk: Walk }) {
  const { t } = useTranslation();
  const { formatClockTime, formatDistance, formatDuration } = useFormatter();
  const { distanceM, durationS } = walk.remaining;

  return (
    <StatCard
      stats={[
        { value: formatDistance(distanceM), label: t('navigate.toWalk') },
        { value: formatDuration(durationS), label: t('navigate.timeLeft') },
        {
          value: formatClockTime(walk.arrivalMs),
          label: t('navigate.arrival'),
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  distance: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});
