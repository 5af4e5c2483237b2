import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import type { ColorName } from '../theme/colors';
import { typography } from '../theme/tokens';

/** As in the system's own text styles, large type grows less than body text at the largest sizes. */
const MAX_LARGE_TYPE_SCALE = 2;

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  isCentered?: boolean;
  /** Uses digits of equal width, so that a changing number does not shift. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const isLargeType = typography[variant].fontSize >= typography.title.fontSize;

  return (
    <Text
      maxFontSizeMultiplier={isLargeType ? MAX_LARGE_TYPE_SCALE : undefined}
      {...textProps}
      style={[
        styles.text,
        styles[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  text: { flexShrink: 1, minWidth: 0 },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
