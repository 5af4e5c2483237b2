import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useAppSelector } from '../../hooks/useStore';
import { useTheme } from '../../hooks/useTheme';
import { selectIsPremium } from '../../store/account/accountSelectors';
import { selectStartOfTodayMs } from '../../store/device/deviceSlice';
import { radii, spacing } from '../../theme/tokens';

export function HomeHeader({ title }: { title: string }) {
  const { formatLongDay } = useFormatter();
  const todayMs = useAppSelector(selectStartOfTodayMs);
  const isCompact = useIsCompact();

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText variant="detail" color="textSecondary">
          {formatLongDay(todayMs)}
        </AppText>
        <AppText role="heading" variant={isCompact ? 'heading' : 'title'}>
          {title}
        </AppText>
      </View>
      <PremiumBadge />
    </View>
  );
}

function PremiumBadge() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isPremium = useAppSelector(selectIsPremium);
  const color = isPremium ? 'onAccent' : 'linkText';
  const backgroundColor = isPremium
    ? colors.accentEnd
    : colors.accentBackground;

  return (
    <Touchable
      onPress={() => navigation.navigate('Premium')}
      style={styles.badgeTarget}
    >
      <View style={[styles.badge, { backgroundColor }]}>
        <Icon name="crown" color={color} size={14} />
        <AppText variant="label" color={color}>
          {t(isPremium ? 'home.premium' : 'home.getPremium')}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  titles: { flexShrink: 1 },
  badgeTarget: { justifyContent: 'center' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
});
