import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import type { User } from '../../domain/account/account';
import type { PlanStatus } from '../../domain/account/entitlement';
import { useExternalAction } from '../../hooks/useExternalAction';
import { useAppDispatch } from '../../hooks/useStore';
import {
  purchaseSubscription,
  restoreSubscription,
  type BillingOutcome,
} from '../../store/account/subscriptionThunks';
import { spacing } from '../../theme/tokens';
import { Offer } from './Offer';

type Operation = 'purchase' | 'restore';

interface SubscriptionProps {
  user: User | null;
  status: PlanStatus;
}

/** Offers the purchase or the payment update that `status` calls for, and Restore. */
export function Subscription({ user, status }: SubscriptionProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runExternalAction = useExternalAction();
  const [operation, setOperation] = useState<Operation | null>(null);
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);
  const isPastDue = status === 'grace' || status === 'onHold';

  async function runOperation(name: Operation, { userId }: User) {
    setOperation(name);
    setOutcome(null);
    const thunk =
      name === 'purchase'
        ? purchaseSubscription(userId)
        : restoreSubscription();
    setOutcome(await dispatch(thunk));
    setOperation(null);
  }

  return (
    <View style={styles.subscription}>
      {outcome && outcome !== 'canceled' && (
        <Banner
          tone={
            outcome === 'entitled' || outcome === 'pending' ? 'info' : 'warning'
          }
          message={t(`premium.outcome.${outcome}`)}
        />
      )}
      {(status === 'free' || status === 'ended') && (
        <Offer
          renderButton={hasPrice =>
            user ? (
              <Button
                label={t('premium.subscribe')}
                isDisabled={
                  !hasPrice || operation === 'restore' || outcome === 'pending'
                }
                isBusy={operation === 'purchase'}
                onPress={() => void runOperation('purchase', user)}
              />
            ) : (
              <SignInPrompt />
            )
          }
        />
      )}
      {isPastDue && (
        <Button
          label={t('premium.updatePayment')}
          onPress={() => runExternalAction(({ billing }) => billing.manage())}
        />
      )}
      <View style={styles.links}>
        {user && (
          <Button
            variant="link"
            label={t('premium.restore')}
            isDisabled={operation === 'purchase'}
            isBusy={operation === 'restore'}
            onPress={() => void runOperation('restore', user)}
          />
        )}
        <Button
          variant="link"
          label={t('premium.terms')}
          onPress={() =>
            runExternalAction(({ config, links }) =>
              links.openUrl(config.termsUrl),
            )
          }
        />
        <Button
          variant="link"
          label={t('premium.privacy')}
          onPress={() =>
            runExternalAction(({ config, links }) =>
              links.openUrl(config.privacyUrl),
            )
          }
        />
      </View>
    </View>
  );
}

function SignInPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <Button
        label={t('premium.signIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
      <AppText variant="detail" isCentered>
        {t('premium.signInNote')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  subscription: { gap: spacing.md },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
