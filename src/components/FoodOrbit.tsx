import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useTheme } from '../hooks/useTheme';
import type { IllustrationName } from '../theme/illustrations';
import { radii, shadows } from '../theme/tokens';
import { Illustration } from './Illustration';

const FOODS = [
  'sushi',
  'salad',
  'curry',
  'burger',
  'pizza',
  'noodles',
] as const;
const MIN_SIZE = 208;
const MIN_SIZE_FOR_LARGE_TEXT = 280;
const MAX_SIZE = 380;
const REVOLUTION_MS = 1800;

/** Diameters as fractions of the whole orbit. */
const BUBBLE_SCALE = 0.15;
const HALO_SCALE = 0.66;
const CENTER_SCALE = 0.56;

interface FoodOrbitProps {
  isSpinning?: boolean;
  renderCenter: (diameter: number) => ReactNode;
}

/** Food bubbles around a central disc. It grows into the free space of its screen. */
export function FoodOrbit({
  isSpinning = false,
  renderCenter,
}: FoodOrbitProps) {
  const { colors } = useTheme();
  const minHeight = useIsLargeText() ? MIN_SIZE_FOR_LARGE_TEXT : MIN_SIZE;
  const [size, setSize] = useState(MIN_SIZE);
  const revolutions = useRevolutions(isSpinning);

  return (
    <View
      style={[styles.orbit, { minHeight }]}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(Math.min(layout.width, layout.height, MAX_SIZE))
      }
    >
      <View
        style={[
          styles.circle,
          styles.path,
          getSquareStyle(size * (1 - BUBBLE_SCALE)),
          { borderColor: colors.border },
        ]}
      />
      <View
        style={[
          styles.circle,
          getSquareStyle(size * HALO_SCALE),
          { backgroundColor: colors.accentBackground },
        ]}
      />
      {FOODS.map((food, index) => (
        <FoodBubble
          key={food}
          food={food}
          phase={index / FOODS.length}
          orbitSize={size}
          revolutions={revolutions}
        />
      ))}
      <View style={styles.circle}>{renderCenter(size * CENTER_SCALE)}</View>
    </View>
  );
}

/** Counts up while `isSpinning`, then slows down to the next whole revolution. */
function useRevolutions(isSpinning: boolean): SharedValue<number> {
  const revolutions = useSharedValue(0);

  useEffect(() => {
    // With Reduce Motion the value still runs, and drives a fade.
    const reduceMotion = ReduceMotion.Never;
    const target = isSpinning
      ? revolutions.get() + 1
      : Math.ceil(revolutions.get());
    const animation = withTiming(target, {
      duration: REVOLUTION_MS,
      easing: isSpinning ? Easing.linear : Easing.out(Easing.quad),
      reduceMotion,
    });
    revolutions.set(
      isSpinning
        ? withRepeat(animation, -1, false, undefined, reduceMotion)
        : animation,
    );
  }, [isSpinning, revolutions]);

  return revolutions;
}

interface FoodBubbleProps {
  food: IllustrationName;
  /** The resting position, as a fraction of a revolution. */
  phase: number;
  orbitSize: number;
  revolutions: SharedValue<number>;
}

function FoodBubble({ food, phase, orbitSize, revolutions }: FoodBubbleProps) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const size = orbitSize * BUBBLE_SCALE;
  const radius = (orbitSize - size) / 2;

  const animatedStyle = useAnimatedStyle(() => {
    const spinRad = 2 * Math.PI * revolutions.get();
    const angleRad = 2 * Math.PI * phase + (isMotionReduced ? 0 : spinRad);
    return {
      opacity: isMotionReduced ? 0.65 + 0.35 * Math.cos(spinRad) : 1,
      transform: [
        { translateX: radius * Math.cos(angleRad) },
        { translateY: radius * Math.sin(angleRad) },
      ],
    };
  });

  return (
    <Animated.View
      style={[
        styles.circle,
        styles.bubble,
        getSquareStyle(size),
        { backgroundColor: colors.cardBackground },
        animatedStyle,
      ]}
    >
      <Illustration name={food} size={size * 0.62} />
    </Animated.View>
  );
}

function getSquareStyle(size: number) {
  return { width: size, height: size };
}

const styles = StyleSheet.create({
  orbit: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { position: 'absolute', borderRadius: radii.pill },
  path: { borderWidth: 1, borderStyle: 'dashed' },
  bubble: {
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: shadows.card,
  },
});
