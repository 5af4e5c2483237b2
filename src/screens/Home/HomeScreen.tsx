import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { DrawGate } from '../../components/draw/DrawGate';
import { DrawOrbit } from '../../components/draw/DrawOrbit';
import { OrbitButton } from '../../components/draw/OrbitButton';
import { Screen } from '../../components/Screen';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsWalking } from '../../store/draw/drawSelectors';
import { FilterSummary } from './FilterSummary';
import { HomeHeader } from './HomeHeader';
import { TodaysLunch } from './TodaysLunch';

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWalking = useAppSelector(selectIsWalking);

  return (
    <Screen edges={['top']}>
      <HomeHeader title={t(isWalking ? 'home.titleWalking' : 'home.title')} />
      <TodaysLunch />
      {isWalking ? (
        <>
          <OrbitButton
            icon="arrow"
            label={t('home.continueWalk')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Navigate' })}
          />
          <AppText variant="detail" color="textSecondary" isCentered>
            {t('home.hintWalking')}
          </AppText>
          <FilterSummary />
        </>
      ) : (
        <DrawGate drawLabel={t('home.decide')}>
          <DrawOrbit />
          <FilterSummary />
        </DrawGate>
      )}
    </Screen>
  );
}
