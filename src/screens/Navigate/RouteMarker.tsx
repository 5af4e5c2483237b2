import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Icon } from '../../components/Icon';
import type { Heading } from '../../hooks/useHeading';
import { useRelativeBearing } from '../../hooks/useRelativeBearing';
import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme/tokens';
import type { WalkColors } from './walkColors';

interface RouteMarkerProps {
  bearingDeg: number;
  heading: Heading;
  size: number;
  walkColors: WalkColors;
}

/** Marks the direction to walk on the edge of its square parent. */
export function RouteMarker({
  bearingDeg,
  heading,
  size,
  walkColors,
}: RouteMarkerProps) {
  const { colors } = useTheme();
  const { marker, markerIcon, markerBorder } = walkColors;
  const angleDeg = useRelativeBearing(bearingDeg, heading);
  const orbitStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${angleDeg.get()}deg` }],
  }));
  const uprightStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-angleDeg.get()}deg` }],
  }));

  return (
    <Animated.View testID="route-marker" style={[styles.orbit, orbitStyle]}>
      <Animated.View
        style={[
          styles.marker,
          {
            width: size,
            height: size,
            backgroundColor: colors[marker],
            borderColor: colors[markerBorder],
          },
          uprightStyle,
        ]}
      >
        <Icon name="walk" color={markerIcon} size={size / 2} />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  orbit: { position: 'absolute', inset: 0, alignItems: 'center' },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radii.pill,
  },
});
