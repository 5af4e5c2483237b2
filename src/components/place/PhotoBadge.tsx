import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import type { IconName } from '../../theme/icons';
import { radii, spacing, typography } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** A photo does not grow with the text, and must hold its status and credit together. */
const MAX_TEXT_SCALE = 1.4;

/** Text or an icon that stays legible on any photo. */
export function PhotoBadge(props: { text: string } | { icon: IconName }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.badge, { backgroundColor: colors.photoScrim }]}>
      {'icon' in props ? (
        <Icon name={props.icon} color="onAccent" size={12} />
      ) : (
        <AppText
          variant="caption"
          color="onAccent"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          numberOfLines={2}
        >
          {props.text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: typography.caption.lineHeight + spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
  },
});
