import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';

/** Text that stays legible on any photo. */
export function PhotoBadge({ text }: { text: string }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.badge, { backgroundColor: colors.photoScrim }]}>
      <AppText variant="caption" color="onAccent" numberOfLines={2}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
  },
});
