import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { confettiColors } from '../../theme/colors';

const PIECE_COUNT = 30;
const FALL_DISTANCE = 260;
/** Multiples of the golden angle spread the pieces evenly without a visible pattern. */
const GOLDEN_ANGLE_RAD = 2.39996;

/** One burst. With Reduce Motion the animation jumps to its end, where nothing is visible. */
export function Confetti() {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withDelay(250, withTiming(1, { duration: 1700, easing: Easing.linear })),
    );
  }, [progress]);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <Piece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

interface PieceProps {
  index: number;
  progress: SharedValue<number>;
}

function Piece({ index, progress }: PieceProps) {
  const angleRad = index * GOLDEN_ANGLE_RAD;
  const maxRadius = 70 + index * 5;
  const backgroundColor = confettiColors[index % confettiColors.length];

  const animatedStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const radius = maxRadius * (1 - (1 - time) ** 4);
    return {
      opacity: interpolate(time, [0, 0.03, 0.7, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: radius * Math.cos(angleRad) },
        { translateY: radius * Math.sin(angleRad) + FALL_DISTANCE * time ** 2 },
        { rotate: `${angleRad + 9 * time}rad` },
      ],
    };
  });

  return (
    <Animated.View style={[styles.piece, { backgroundColor }, animatedStyle]} />
  );
}

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden', pointerEvents: 'none' },
  piece: {
    position: 'absolute',
    top: '20%',
    left: '50%',
    width: 8,
    height: 14,
    borderRadius: 2,
  },
});
