import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { GoogleMapsAttribution } from '../../components/GoogleMapsAttribution';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsPremium } from '../../store/account/accountSelectors';
import { selectVisits } from '../../store/visits/visitsSelectors';
import { HistoryList } from './HistoryList';
import { LockedHistory } from './LockedHistory';

export function HistoryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPremium = useAppSelector(selectIsPremium);
  const visits = useAppSelector(selectVisits);

  if (isPremium && visits.length > 0) {
    return <HistoryList visits={visits} />;
  }

  return (
    <Screen
      edges={['top']}
      title={t('screens.History')}
      footer={visits.length > 0 && <GoogleMapsAttribution />}
    >
      {isPremium ? (
        <StateView
          illustration="notebook"
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
        >
          <Button
            label={t('history.emptyAction')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Home' })}
          />
        </StateView>
      ) : (
        <LockedHistory visits={visits} />
      )}
    </Screen>
  );
}
