import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';

interface StatusBarScrimProps {
  scrollY: SharedValue<number>;
  opaqueAtY: number;
}

/** Keeps the status bar legible on any photo, and turns opaque before text scrolls under it. */
export function StatusBarScrim({ scrollY, opaqueAtY }: StatusBarScrimProps) {
  const gradientId = useId();
  const backgroundColor = useTheme().colors.background;
  const height = useSafeAreaInsets().top;
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollY.get(), [0, opaqueAtY], [0, 1], 'clamp'),
  }));

  return (
    <View aria-hidden style={styles.topEdge}>
      <Svg width="100%" height={height * 1.6}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={backgroundColor} stopOpacity={0.7} />
            <Stop
              offset="0.45"
              stopColor={backgroundColor}
              stopOpacity={0.45}
            />
            <Stop offset="1" stopColor={backgroundColor} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <Animated.View
        style={[styles.topEdge, { height, backgroundColor }, backdropStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  topEdge: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});
