import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { useExternalAction } from '../../hooks/useExternalAction';
import { useServices } from '../../hooks/useServices';
import { BillingButton } from './BillingButton';

export function SubscriptionLinks() {
  const { t } = useTranslation();
  const { config } = useServices();
  const runExternalAction = useExternalAction();
  const openUrl = (url: string) =>
    runExternalAction(({ links }) => links.openUrl(url));

  return (
    <View style={styles.links}>
      <BillingButton
        operation="restore"
        variant="link"
        label={t('premium.restore')}
      />
      <Button
        variant="link"
        label={t('premium.terms')}
        onPress={() => openUrl(config.termsUrl)}
      />
      <Button
        variant="link"
        label={t('premium.privacy')}
        onPress={() => openUrl(config.privacyUrl)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
