import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radii, shadows, spacing } from '../theme/tokens';

export function Card({ style, ...viewProps }: ViewProps) {
  const { colors } = useTheme();

  return (
    <View
      {...viewProps}
      style={[styles.card, { backgroundColor: colors.cardBackground }, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    boxShadow: shadows.card,
  },
});
