import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, ReduceMotion } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { GoogleMapsAttribution } from '../../components/GoogleMapsAttribution';
import { GradientFill } from '../../components/GradientFill';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { useHeading } from '../../hooks/useHeading';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useAppSelector } from '../../hooks/useStore';
import { useTheme } from '../../hooks/useTheme';
import { selectIsOffline } from '../../store/device/deviceSlice';
import { selectWalk, type Walk } from '../../store/guidance/guidanceSelectors';
import { spacing } from '../../theme/tokens';
import { Compass } from './Compass';
import { GiveUpButton } from './GiveUpButton';
import { InstructionCard } from './InstructionCard';
import { LockHint } from './LockHint';
import { WalkActions } from './WalkActions';
import { getWalkColors } from './walkColors';
import { WalkDistances } from './WalkDistances';

export function WalkView() {
  const { t } = useTranslation();
  const walk = useAppSelector(selectWalk);

  return walk ? (
    <Guidance walk={walk} />
  ) : (
    <Screen edges={['top']} title={t('screens.Navigate')}>
      <StateView
        illustration="satellite"
        title={t('instructions.locate')}
        message={t('navigate.locatingMessage')}
      >
        <GiveUpButton />
      </StateView>
    </Screen>
  );
}

function Guidance({ walk }: { walk: Walk }) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const heading = useHeading(walk.destination, walk.fix);
  const isCompact = useIsCompact();
  const isLargeText = useIsLargeText();
  const { secondaryText } = getWalkColors(walk);

  const caution = (
    <AppText variant="caption" color={secondaryText}>
      {t('navigate.walkingCaution')}
    </AppText>
  );
  // In large text, the caution would leave little of the screen to scroll in.
  const footer = (
    <View style={styles.footer}>
      {!isLargeText && caution}
      <GoogleMapsAttribution isOnDark={walk.isLastStretch} />
    </View>
  );

  return (
    <>
      {walk.isLastStretch && <LastStretchBackground />}
      <Screen edges={['top']} footer={footer}>
        <View
          style={[styles.content, { gap: isCompact ? spacing.xs : spacing.sm }]}
        >
          <InstructionCard walk={walk} heading={heading} />
          <Compass walk={walk} heading={heading} />
          <WalkDistances walk={walk} />
          {isOffline && <Banner message={t('navigate.offline')} />}
          {walk.isSignalWeak && <Banner message={t('navigate.weakSignal')} />}
          {walk.instruction.action === 'depart' && <LockHint />}
          <WalkActions walk={walk} />
          {walk.warnings.length > 0 && (
            <AppText variant="caption" color={secondaryText}>
              {walk.warnings.join(' ')}
            </AppText>
          )}
          {isLargeText && caution}
        </View>
      </Screen>
    </>
  );
}

const LastStretchBackground = memo(function LastStretchBackground() {
  const { colors } = useTheme();

  return (
    <Animated.View
      entering={FadeIn.reduceMotion(ReduceMotion.Never)}
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: colors.buttonBackground },
      ]}
    >
      <StatusBar barStyle="light-content" />
      <GradientFill colors={[colors.buttonBackground, colors.accentEnd]} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  footer: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
