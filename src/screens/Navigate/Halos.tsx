import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme/tokens';

const HALOS = [
  { scale: 0.87, maxDistanceM: Infinity },
  { scale: 0.73, maxDistanceM: 70 },
  { scale: 0.59, maxDistanceM: 55 },
  { scale: 0.45, maxDistanceM: 42 },
];
const TIMING = { duration: 700 };

/** Discs that close in on the arrow, one after another, as the place comes nearer. */
export function Halos({ distanceM }: { distanceM: number }) {
  return HALOS.map(({ scale, maxDistanceM }) => (
    <Halo key={scale} scale={scale} isVisible={distanceM <= maxDistanceM} />
  ));
}

function Halo({ scale, isVisible }: { scale: number; isVisible: boolean }) {
  const { colors } = useTheme();
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, TIMING),
    transform: [{ scale: withTiming(isVisible ? scale : 1, TIMING) }],
  }));

  return (
    <Animated.View
      style={[
        styles.halo,
        { backgroundColor: colors.onAccentHalo },
        animatedStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  halo: { position: 'absolute', inset: 0, borderRadius: radii.pill },
});
