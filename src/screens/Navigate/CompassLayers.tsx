import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';

const RING_RADIUS = 145;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const TICK_OUTER_RADIUS = 121;

function buildTicksPath(tickCount: number, tickLength: number): string {
  return Array.from({ length: tickCount }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / tickCount;
    const formatPoint = (radius: number) =>
      `${(radius * Math.sin(angleRad)).toFixed(2)} ${(radius * Math.cos(angleRad)).toFixed(2)}`;
    return `M${formatPoint(TICK_OUTER_RADIUS)}L${formatPoint(TICK_OUTER_RADIUS - tickLength)}`;
  }).join('');
}

/** A square canvas with the origin at its centre, scaled to fit its parent. */
function Layer({ children }: { children: ReactNode }) {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="-150 -150 300 300"
      style={StyleSheet.absoluteFill}
    >
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {children}
      </G>
    </Svg>
  );
}

/**
 * Not animated: on Android, react-native-svg redraws the whole canvas into a
 * bitmap on the CPU whenever a prop changes.
 */
export const ProgressRing = memo(function ProgressRing({
  percent,
}: {
  percent: number;
}) {
  const { colors } = useTheme();

  return (
    <Layer>
      <G strokeWidth={7} transform="rotate(-90)">
        <Circle r={RING_RADIUS} stroke={colors.border} />
        <Circle
          r={RING_RADIUS}
          stroke={colors.accentStart}
          strokeDasharray={[RING_LENGTH, RING_LENGTH]}
          strokeDashoffset={RING_LENGTH * (1 - percent / 100)}
        />
      </G>
    </Layer>
  );
});

/** Rotates as a view, which redraws no SVG. */
export const Dial = memo(function Dial({
  headingDeg,
}: {
  headingDeg: SharedValue<number>;
}) {
  const { colors } = useTheme();
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-headingDeg.get()}deg` }],
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
      <Layer>
        <Circle r={129} fill={colors.accentBackground} />
        <G stroke={colors.linkText} opacity={0.4}>
          <Path d={buildTicksPath(36, 4)} />
          <Path d={buildTicksPath(4, 7)} strokeWidth={2} />
        </G>
        {/* The letter N. */}
        <Path
          d="M-4-98v-10l8 10v-10"
          stroke={colors.linkText}
          strokeWidth={2.2}
        />
      </Layer>
    </Animated.View>
  );
});
