import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { DrawGate } from '../../components/draw/DrawGate';
import { DrawOrbit } from '../../components/draw/DrawOrbit';
import { OrbitButton } from '../../components/draw/OrbitButton';
import { GoogleMapsAttribution } from '../../components/GoogleMapsAttribution';
import { Screen } from '../../components/Screen';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useAppSelector } from '../../hooks/useStore';
import {
  selectIsReadyToDraw,
  selectIsWalking,
  selectLunchWithoutVerdict,
  selectTodaysLunch,
} from '../../store/draw/drawSelectors';
import { AfterLunchView } from './AfterLunchView';
import { FilterSummary } from './FilterSummary';
import { HomeHeader } from './HomeHeader';
import { LunchQuestion } from './LunchQuestion';
import { WalkBackCard } from './WalkBackCard';

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A new walk opens Navigate, which renders first.
  const isWalking = useDeferredValue(useAppSelector(selectIsWalking));
  const isReadyToDraw = useAppSelector(selectIsReadyToDraw);
  const todaysLunch = useAppSelector(selectTodaysLunch);
  const unratedLunch = useAppSelector(selectLunchWithoutVerdict);
  const isCompact = useIsCompact();

  if (isWalking) {
    return (
      <Screen edges={['top']}>
        <HomeHeader title={t('home.titleWalking')} />
        <OrbitButton
          icon="arrow"
          label={t('home.continueWalk')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Navigate' })}
        />
        <AppText variant="detail" color="textSecondary" isCentered>
          {t('home.hintWalking')}
        </AppText>
        <FilterSummary />
      </Screen>
    );
  }
  if (todaysLunch && isReadyToDraw) {
    return <AfterLunchView visit={todaysLunch} />;
  }

  const card = unratedLunch ? (
    <LunchQuestion visit={unratedLunch} />
  ) : (
    <WalkBackCard />
  );
  return (
    <Screen edges={['top']} footer={unratedLunch && <GoogleMapsAttribution />}>
      <HomeHeader title={t('home.title')} />
      <DrawGate drawLabel={t('home.decide')}>
        {!isCompact && card}
        <DrawOrbit />
        {isCompact && card}
        <FilterSummary />
      </DrawGate>
    </Screen>
  );
}
