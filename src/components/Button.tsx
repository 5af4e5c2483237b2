import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../hooks/useTheme';
import type { ColorName } from '../theme/colors';
import type { IconName } from '../theme/icons';
import { radii, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Variant =
  | 'primary'
  | 'secondary'
  | 'destructive'
  | 'link'
  | 'destructiveLink'
  | 'onAccent';

const variantColors: Record<Variant, { text: ColorName; fill?: ColorName }> = {
  primary: { text: 'onAccent', fill: 'buttonBackground' },
  secondary: { text: 'linkText', fill: 'accentBackground' },
  destructive: { text: 'error', fill: 'surface' },
  link: { text: 'linkText' },
  destructiveLink: { text: 'error' },
  onAccent: { text: 'onAccent', fill: 'onAccentControl' },
};

interface ButtonProps {
  label: string;
  icon?: IconName;
  onPress?: () => void;
  variant?: Variant;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { text, fill } = variantColors[variant];
  const textColor = isDisabled ? 'textSecondary' : text;

  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        fill && styles.filled,
        fill && { backgroundColor: colors[isDisabled ? 'surface' : fill] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !isBusy && <Icon name={icon} color={textColor} size={16} />}
      <AppText
        variant={fill ? 'headline' : 'bodyStrong'}
        color={textColor}
        isCentered
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  filled: {
    minHeight: 54,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
});
