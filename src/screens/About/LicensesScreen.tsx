import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Screen } from '../../components/Screen';
import licenses from '../../generated/licenses.json';
import { LicenseRow } from './LicenseRow';

export function LicensesScreen() {
  const { t } = useTranslation();

  return (
    <Screen edges={['bottom']}>
      <AppText color="textSecondary">{t('about.licensesIntro')}</AppText>
      <View>
        {licenses.map(license => (
          <LicenseRow key={license.packageName} {...license} />
        ))}
      </View>
    </Screen>
  );
}
