import { View } from 'react-native';
import { InfoRow } from '../../components/InfoRow';
import { Screen } from '../../components/Screen';
import { useExternalAction } from '../../hooks/useExternalAction';
import libraries from './libraries.json';

export function LicensesScreen() {
  const runExternalAction = useExternalAction();

  return (
    <Screen edges={['bottom']}>
      <View>
        {libraries.map(({ name, license, url }) => (
          <InfoRow
            key={name}
            icon="code"
            title={name}
            detail={license}
            role="link"
            trailingIcon="external"
            onPress={() => runExternalAction(({ links }) => links.openUrl(url))}
          />
        ))}
      </View>
    </Screen>
  );
}
