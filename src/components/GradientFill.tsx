import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../hooks/useTheme';

interface GradientProps {
  /** Defaults to the accent gradient. */
  colors?: readonly [start: string, end: string];
}

/** Defines a diagonal gradient that SVG shapes refer to as `url(#id)`. */
export function GradientDefinition({
  id,
  colors,
}: GradientProps & { id: string }) {
  const { accentStart, accentEnd } = useTheme().colors;
  const [start, end] = colors ?? [accentStart, accentEnd];

  return (
    <Defs>
      <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
        <Stop offset="0.1" stopColor={start} />
        <Stop offset="0.9" stopColor={end} />
      </LinearGradient>
    </Defs>
  );
}

/** Fills its parent, behind the parent's other children. */
export function GradientFill({ colors }: GradientProps) {
  const id = useId();

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
      >
        <GradientDefinition id={id} colors={colors} />
        <Rect width="1" height="1" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
