import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import {
  getTurnSide,
  type InstructionAction,
} from '../../domain/guidance/instructions';
import { useTheme } from '../../hooks/useTheme';
import type { ColorName } from '../../theme/colors';

// Paths in a 24 × 24 box. Turns point left and are mirrored for the right.
const STRAIGHT = 'M12 21V4 M6 10l6-6 6 6';
const TURN = 'M19 21v-7a4 4 0 0 0-4-4H4 M9 5l-5 5 5 5';
const SLIGHT = 'M16 21v-6L6 5 M6 12V5h7';
const SHARP = 'M18 21V4L5 17 M5 10v7h7';
const U_TURN = 'M19 21V9a5.5 5.5 0 0 0-11 0v9 M3.5 14L8 18.5l4.5-4.5';
const KEEP = 'M13 21v-7L5 5 M5 11V5h6 M17 9l3-4';
const ROUNDABOUT = 'M15 21v-7a5 5 0 1 0-5-5H3 M6.5 5.5L3 9l3.5 3.5';
const CROSSHAIR =
  'M12 5a7 7 0 1 0 0 14 7 7 0 0 0 0-14 M12 2v3 M12 19v3 M2 12h3 M19 12h3';
const FLAG = 'M6 21V4h13l-3 4.5 3 4.5H6';

const paths: Record<InstructionAction, string> = {
  continue: STRAIGHT,
  depart: STRAIGHT,
  turn_around: STRAIGHT,
  return_to_route: STRAIGHT,
  straight: STRAIGHT,
  ferry: STRAIGHT,
  turn_left: TURN,
  turn_right: TURN,
  slight_left: SLIGHT,
  slight_right: SLIGHT,
  sharp_left: SHARP,
  sharp_right: SHARP,
  uturn_left: U_TURN,
  uturn_right: U_TURN,
  keep_left: KEEP,
  keep_right: KEEP,
  roundabout_left: ROUNDABOUT,
  roundabout_right: ROUNDABOUT,
  destination: FLAG,
  approach: FLAG,
  route_end: FLAG,
  locate: CROSSHAIR,
};

interface ManeuverIconProps {
  action: InstructionAction;
  size: number;
  color?: ColorName;
}

export function ManeuverIcon({
  action,
  size,
  color = 'onAccent',
}: ManeuverIconProps) {
  const { colors } = useTheme();

  return (
    <View
      aria-hidden
      style={getTurnSide(action) === 'right' && styles.mirrored}
    >
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={paths[action]}
          fill="none"
          stroke={colors[color]}
          strokeWidth={2.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
