import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { GoogleMapsAttribution } from '../../components/GoogleMapsAttribution';
import { Screen } from '../../components/Screen';
import type { Visit } from '../../domain/visits/visit';
import { useFixPrefetch } from '../../hooks/useFixPrefetch';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useAppDispatch } from '../../hooks/useStore';
import { startDraw } from '../../store/draw/drawThunks';
import { FilterLink } from './FilterSummary';
import { HomeHeader } from './HomeHeader';
import { LunchCard } from './LunchCard';
import { WalkBackCard } from './WalkBackCard';

/** Home on the day of a lunch. The draw button stays in view, so a draw is still one tap. */
export function AfterLunchView({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isCompact = useIsCompact();
  useFixPrefetch();

  return (
    <Screen
      edges={['top']}
      footer={
        <>
          <Button
            icon="dice"
            label={t('home.decide')}
            onPress={() => dispatch(startDraw())}
          />
          {!isCompact && <FilterLink />}
          <GoogleMapsAttribution />
        </>
      }
    >
      <HomeHeader title={t('home.titleLunch')} />
      <LunchCard visit={visit} />
      <WalkBackCard />
      {isCompact && <FilterLink />}
    </Screen>
  );
}
