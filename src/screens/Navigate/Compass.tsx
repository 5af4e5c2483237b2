import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { getClockPosition, getCompassPoint } from '../../domain/geo/direction';
import { useServices } from '../../hooks/useServices';
import type { Walk } from '../../store/guidance/guidanceSelectors';
import { Arrow, Dial, ProgressRing } from './CompassLayers';
import { useHeading } from './useHeading';
import { useSpringAngle } from '../../hooks/useSpringAngle';

export function Compass({ walk }: { walk: Walk }) {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const { angleDeg: headingDeg, rotateTo: rotateHeading } = useSpringAngle(0);
  const { angleDeg: bearingDeg, rotateTo: rotateBearing } = useSpringAngle(
    walk.bearingDeg,
  );

  const latestHeadingDeg = useRef(0);
  const hasHeading = useHeading(
    walk,
    useCallback(
      (sampleDeg: number) => {
        latestHeadingDeg.current = sampleDeg;
        rotateHeading(sampleDeg);
      },
      [rotateHeading],
    ),
  );

  // The label takes the heading once a fix, since a heading sample must not render.
  const [labelHeadingDeg, setLabelHeadingDeg] = useState(0);
  useEffect(() => {
    rotateBearing(walk.bearingDeg);
    setLabelHeadingDeg(latestHeadingDeg.current);
  }, [rotateBearing, walk]);

  const dialStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-headingDeg.get()}deg` }],
  }));
  const arrowStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${bearingDeg.get() - headingDeg.get()}deg` }],
  }));

  function describeDirection(facingDeg: number): string {
    return hasHeading
      ? t('navigate.clockDirection', {
          hour: getClockPosition(walk.bearingDeg - facingDeg),
        })
      : t('navigate.compassDirection', {
          point: t(`compassPoints.${getCompassPoint(walk.bearingDeg)}`),
        });
  }
  const direction = describeDirection(labelHeadingDeg);

  return (
    <>
      <Pressable
        role="button"
        aria-label={direction}
        accessibilityHint={t('navigate.clockHint')}
        onPress={() =>
          screenReader.announceText(describeDirection(latestHeadingDeg.current))
        }
        style={styles.compass}
      >
        <ProgressRing fraction={walk.completedFraction} />
        <Animated.View style={[StyleSheet.absoluteFill, dialStyle]}>
          <Dial />
        </Animated.View>
        <Animated.View
          testID="arrow"
          style={[
            StyleSheet.absoluteFill,
            arrowStyle,
            !hasHeading && styles.uncertain,
          ]}
        >
          <Arrow />
        </Animated.View>
      </Pressable>
      {!hasHeading && (
        <AppText variant="headline" color="linkText" isCentered>
          {direction}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  compass: { flexGrow: 1, minHeight: 132, overflow: 'hidden' },
  uncertain: { opacity: 0.35 },
});
