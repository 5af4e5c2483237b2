import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { GradientFill } from '../../components/GradientFill';
import { Illustration } from '../../components/Illustration';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useTheme } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme/tokens';

interface PremiumHeroProps {
  title: string;
  detail: string;
}

export function PremiumHero({ title, detail }: PremiumHeroProps) {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const crownSize = isCompact ? 44 : 72;
  const foodSize = 0.6 * crownSize;

  return (
    <View style={styles.hero}>
      <GradientFill colors={[colors.buttonBackground, colors.accentEnd]} />
      <View style={styles.artwork}>
        <Illustration name="noodles" size={foodSize} />
        <Illustration name="crown" size={crownSize} />
        <Illustration name="sushi" size={foodSize} />
      </View>
      <AppText
        role="heading"
        variant={isCompact ? 'heading' : 'title'}
        color="onAccent"
        isCentered
      >
        {title}
      </AppText>
      <AppText
        variant={isCompact ? 'detail' : 'body'}
        color="onAccent"
        isCentered
      >
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    paddingBottom: spacing.xl,
    borderRadius: radii.lg,
    overflow: 'hidden',
  },
  artwork: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
});
