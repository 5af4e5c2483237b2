import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { InfoRow, RowDivider } from '../../components/InfoRow';
import { Screen } from '../../components/Screen';
import { useExternalAction } from '../../hooks/useExternalAction';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/tokens';
import appIcon from './appIcon.png';

export function AboutScreen({ navigation }: RootScreenProps<'About'>) {
  const { t } = useTranslation();
  const { config } = useServices();
  const runExternalAction = useExternalAction();
  const openUrl = (url: string) =>
    runExternalAction(({ links }) => links.openUrl(url));

  return (
    <Screen edges={['bottom']}>
      <View style={styles.identity}>
        <Image aria-hidden source={appIcon} style={styles.icon} />
        <AppText role="heading" variant="heading">
          Lunchward
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {t('about.version', { version: config.appVersion })}
        </AppText>
      </View>
      <View>
        <InfoRow
          icon="utensils"
          title={t('about.dataTitle')}
          detail={t('about.dataDetail')}
        />
        <InfoRow
          icon="walk"
          title={t('about.walkingTitle')}
          detail={t('navigate.walkingCaution')}
        />
        <InfoRow
          icon="lock"
          title={t('about.privacyTitle')}
          detail={t('about.privacyDetail')}
        />
      </View>
      <Card>
        <InfoRow
          icon="terms"
          title={t('about.terms')}
          role="link"
          trailingIcon="external"
          onPress={() => openUrl(config.termsUrl)}
        />
        <RowDivider />
        <InfoRow
          icon="privacy"
          title={t('about.privacy')}
          role="link"
          trailingIcon="external"
          onPress={() => openUrl(config.privacyUrl)}
        />
        <RowDivider />
        <InfoRow
          icon="code"
          title={t('about.licenses')}
          trailingIcon="forward"
          onPress={() => navigation.navigate('Licenses')}
        />
      </Card>
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('about.artworkCredit')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center' },
  icon: { width: 80, height: 80, marginBottom: spacing.sm },
});
