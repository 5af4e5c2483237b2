import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { GradientFill } from '../../components/GradientFill';
import { Illustration } from '../../components/Illustration';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useAppSelector } from '../../hooks/useStore';
import { useTheme } from '../../hooks/useTheme';
import { selectIsPremium } from '../../store/account/accountSelectors';
import { radii, spacing } from '../../theme/tokens';

export function PremiumHero() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const isPremium = useAppSelector(selectIsPremium);
  const title = t(isPremium ? 'premium.activeTitle' : 'premium.offerTitle');
  useAnnouncement(isPremium ? title : null);

  return (
    <View style={styles.hero}>
      <GradientFill colors={[colors.buttonBackground, colors.accentEnd]} />
      <Illustration name="crown" size={isCompact ? 44 : 72} />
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
        {t(isPremium ? 'premium.activeDetail' : 'premium.offerDetail')}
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
});
