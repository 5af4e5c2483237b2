import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useTheme } from '../hooks/useTheme';
import { radii, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

const toneColors = {
  info: { text: 'linkText', fill: 'accentBackground' },
  warning: { text: 'warningText', fill: 'warningBackground' },
} as const;

interface BannerProps {
  message: string;
  tone?: keyof typeof toneColors;
}

export function Banner({ message, tone = 'warning' }: BannerProps) {
  const { colors } = useTheme();
  const { text, fill } = toneColors[tone];
  useAnnouncement(message);

  return (
    <View style={[styles.banner, { backgroundColor: colors[fill] }]}>
      <Icon name={tone} color={text} size={16} />
      <AppText variant="label" color={text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.sm,
  },
});
