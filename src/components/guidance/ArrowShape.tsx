import { memo, useId } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { GradientDefinition } from '../GradientFill';

/** The arrow to the place. It points up and fills its parent. */
export const ArrowShape = memo(function ArrowShape({
  isOnAccent = false,
}: {
  isOnAccent?: boolean;
}) {
  const { colors } = useTheme();
  const gradientId = useId();
  const paint = isOnAccent ? colors.onAccent : `url(#${gradientId})`;

  return (
    <Svg width="100%" height="100%" viewBox="-90 -90 180 180">
      <GradientDefinition id={gradientId} />
      <Path
        d="M0-82L42 62 0 36-42 62Z"
        fill={paint}
        stroke={paint}
        strokeWidth={13}
        strokeLinejoin="round"
      />
    </Svg>
  );
});
