import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme/tokens';

interface OfferProps {
  renderButton: (hasPrice: boolean) => ReactNode;
}

/** The plan at the store's price, with its renewal terms. */
export function Offer({ renderButton }: OfferProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { billing } = useServices();
  const [price, setPrice] = useState<string | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) {
      billing.getProduct().then(
        product => setPrice(product.displayPrice),
        () => setHasFailed(true),
      );
    }
  }, [billing, hasFailed]);

  return (
    <>
      <Card style={[styles.plan, { borderColor: colors.accentStart }]}>
        <View style={styles.planText}>
          <AppText variant="bodyStrong">{t('premium.plan')}</AppText>
          <AppText
            variant="detail"
            color={hasFailed ? 'error' : 'textSecondary'}
          >
            {t(hasFailed ? 'premium.priceUnavailable' : 'premium.planDetail')}
          </AppText>
        </View>
        {price !== null && <AppText variant="heading">{price}</AppText>}
        {price === null && !hasFailed && (
          <ActivityIndicator
            accessibilityLabel={t('premium.priceLoading')}
            color={colors.linkText}
          />
        )}
        {hasFailed && (
          <Button
            variant="link"
            label={t('common.tryAgain')}
            onPress={() => setHasFailed(false)}
          />
        )}
      </Card>
      {renderButton(price !== null)}
      {price !== null && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('premium.renewalTerms', { price })}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  plan: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.md,
    borderWidth: 2,
  },
  planText: { flex: 1, minWidth: '55%' },
});
