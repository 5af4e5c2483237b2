import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Heading } from '../../hooks/useHeading';
import { useRelativeBearing } from '../../hooks/useRelativeBearing';

interface BearingViewProps extends ViewProps {
  bearingDeg: number;
  heading: Heading;
}

/** Rotates so that its top points to `bearingDeg`. It is dimmed while `heading` is unknown. */
export function BearingView({
  bearingDeg,
  heading,
  style,
  ...viewProps
}: BearingViewProps) {
  const angleDeg = useRelativeBearing(bearingDeg, heading);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${angleDeg.get()}deg` }],
  }));

  return (
    <Animated.View
      {...viewProps}
      style={[style, rotationStyle, heading.atFixDeg === null && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.35 },
});
