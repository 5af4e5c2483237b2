import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../hooks/useTheme';
import type { ColorName } from '../theme/colors';
import { radii, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type Variant =
  'primary' | 'secondary' | 'destructive' | 'link' | 'destructiveLink';

const variantColors: Record<Variant, { text: ColorName; fill?: ColorName }> = {
  primary: { text: 'onAccent', fill: 'buttonBackground' },
  secondary: { text: 'linkText', fill: 'accentBackground' },
  destructive: { text: 'error', fill: 'surface' },
  link: { text: 'linkText' },
  destructiveLink: { text: 'error' },
};

interface ButtonProps {
  label: string;
  onPress?: () => void;
  variant?: Variant;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { text, fill } = variantColors[variant];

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
      <AppText
        variant={fill ? 'headline' : 'bodyStrong'}
        color={isDisabled ? 'textSecondary' : text}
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
