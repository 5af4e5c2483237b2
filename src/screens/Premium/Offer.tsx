import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { useTheme } from '../../hooks/useTheme';
import { selectUser } from '../../store/account/accountSelectors';
import { spacing } from '../../theme/tokens';
import { BillingButton } from './BillingButton';

/** The plan at the store's price, with its renewal terms. */
export function Offer() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { billing, reportError } = useServices();
  const user = useAppSelector(selectUser);
  const [price, setPrice] = useState<string | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) {
      billing.getProduct().then(
        product => setPrice(product.displayPrice),
        error => {
          reportError(error, 'getProduct');
          setHasFailed(true);
        },
      );
    }
  }, [billing, hasFailed, reportError]);

  return (
    <View style={styles.offer}>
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
      <BillingButton
        operation="purchase"
        label={t(user ? 'premium.subscribe' : 'premium.signIn')}
        isDisabled={user !== null && price === null}
      />
      {!user && (
        <AppText variant="detail" isCentered>
          {t('premium.signInNote')}
        </AppText>
      )}
      {price !== null && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('premium.renewalTerms', { price })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { gap: spacing.md },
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
