import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ArrowShape } from '../../components/guidance/ArrowShape';
import { BearingView } from '../../components/guidance/BearingView';
import { getClockPosition, getCompassPoint } from '../../domain/geo/direction';
import type { Heading } from '../../hooks/useHeading';
import { useServices } from '../../hooks/useServices';
import type { Walk } from '../../store/guidance/guidanceSelectors';
import { Dial, ProgressRing } from './CompassLayers';
import { Halos } from './Halos';
import { RouteMarker } from './RouteMarker';
import { getWalkColors } from './walkColors';

const MIN_SIZE = 176;
const MIN_MARKER_SIZE = 28;
const MARKER_SIZE_RATIO = 0.13;

export function Compass({ walk, heading }: { walk: Walk; heading: Heading }) {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const [size, setSize] = useState(MIN_SIZE);
  const { bearingDeg, routeBearingDeg, isLastStretch } = walk;

  function describeArrow(headingDeg: number | null): string {
    return headingDeg === null
      ? t('navigate.compassDirection', {
          point: t(`compassPoints.${getCompassPoint(bearingDeg)}`),
        })
      : t('navigate.clockDirection', {
          hour: getClockPosition(bearingDeg - headingDeg),
        });
  }

  function announceDirections() {
    const headingDeg = heading.getLatestDeg();
    const sentences = [describeArrow(headingDeg)];
    if (headingDeg !== null && routeBearingDeg !== null) {
      const hour = getClockPosition(routeBearingDeg - headingDeg);
      sentences.unshift(t('navigate.clockRouteDirection', { hour }));
    }
    screenReader.announceText(sentences.join(t('sentenceSeparator')));
  }

  const arrowLabel = describeArrow(heading.atFixDeg);

  return (
    <>
      <Pressable
        role="button"
        aria-label={arrowLabel}
        accessibilityHint={t('navigate.clockHint')}
        onPress={announceDirections}
        onLayout={({ nativeEvent: { layout } }) =>
          setSize(Math.min(layout.width, layout.height))
        }
        style={styles.area}
      >
        <View style={[styles.compass, { width: size, height: size }]}>
          {isLastStretch ? (
            <Halos distanceM={walk.straightLineM} />
          ) : (
            <View style={styles.ring}>
              <ProgressRing
                percent={Math.round(100 * walk.completedFraction)}
              />
              <Dial headingDeg={heading.animatedDeg} />
            </View>
          )}
          <BearingView
            testID="arrow"
            bearingDeg={bearingDeg}
            heading={heading}
            style={styles.arrow}
          >
            <ArrowShape isOnAccent={isLastStretch} />
          </BearingView>
          {routeBearingDeg !== null && (
            <RouteMarker
              bearingDeg={routeBearingDeg}
              heading={heading}
              size={Math.max(MIN_MARKER_SIZE, MARKER_SIZE_RATIO * size)}
              walkColors={getWalkColors(walk)}
            />
          )}
        </View>
      </Pressable>
      {heading.atFixDeg === null && !heading.isStarting && (
        <AppText
          variant="headline"
          color={isLastStretch ? 'onAccent' : 'linkText'}
          isCentered
        >
          {arrowLabel}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    minHeight: MIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  // Out of the layout flow, so that the area that determines its size can shrink.
  compass: { position: 'absolute' },
  ring: { position: 'absolute', inset: '5%' },
  arrow: { position: 'absolute', inset: '21%' },
});
