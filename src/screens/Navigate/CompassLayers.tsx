import { memo, useEffect, useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { GradientDefinition } from '../../components/GradientFill';
import { useTheme } from '../../hooks/useTheme';

const RING_RADIUS = 145;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const TICK_OUTER_RADIUS = 121;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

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

export function ProgressRing({ fraction }: { fraction: number }) {
  const { colors } = useTheme();
  const animatedFraction = useSharedValue(fraction);

  useEffect(() => {
    animatedFraction.set(withTiming(fraction, { duration: 800 }));
  }, [animatedFraction, fraction]);

  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: RING_LENGTH * (1 - animatedFraction.get()),
  }));

  return (
    <Layer>
      <G strokeWidth={7} transform="rotate(-90)">
        <Circle r={RING_RADIUS} stroke={colors.border} />
        <AnimatedCircle
          r={RING_RADIUS}
          stroke={colors.accentStart}
          strokeDasharray={[RING_LENGTH, RING_LENGTH]}
          animatedProps={animatedProps}
        />
      </G>
    </Layer>
  );
}

export const Dial = memo(function Dial() {
  const { colors } = useTheme();

  return (
    <Layer>
      <Circle r={129} fill={colors.surface} />
      <Path
        d={buildTicksPath(72, 5)}
        stroke={colors.textSecondary}
        opacity={0.5}
      />
      <Path
        d={buildTicksPath(12, 11)}
        stroke={colors.textSecondary}
        strokeWidth={1.8}
      />
      {/* The letter N. */}
      <Path d="M-4.5-90v-12l9 12v-12" stroke={colors.error} strokeWidth={2.6} />
    </Layer>
  );
});

export const Arrow = memo(function Arrow() {
  const gradientId = useId();
  const paint = `url(#${gradientId})`;

  return (
    <Layer>
      <GradientDefinition id={gradientId} />
      <Path
        d="M0-77L41 66 0 40-41 66Z"
        fill={paint}
        stroke={paint}
        strokeWidth={13}
      />
    </Layer>
  );
});
