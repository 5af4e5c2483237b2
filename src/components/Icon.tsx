import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import type { ColorName } from '../theme/colors';
import { icons, type IconName } from '../theme/icons';

interface IconProps {
  name: IconName;
  color: ColorName;
  size?: number;
}

export function Icon({ name, color, size = 18 }: IconProps) {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <FontAwesomeIcon icon={icons[name]} color={colors[color]} size={size} />
    </View>
  );
}
