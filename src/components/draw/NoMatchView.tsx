import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import {
  MAX_RADIUS_M,
  restrictsPlaceTypes,
  widenRadiusM,
  type FilterSettings,
} from '../../domain/draw/filters';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsPremium } from '../../store/account/accountSelectors';
import { selectEffectiveFilters } from '../../store/draw/drawSelectors';
import type { NoMatchFailure } from '../../store/draw/drawSlice';
import { startDraw } from '../../store/draw/drawThunks';
import { Button } from '../Button';
import { StateView } from '../StateView';
import { RetryButtons } from './RetryButtons';

const REMOVAL_CAUSES = [
  'filtered',
  'closingSoon',
  'blocked',
  'rejected',
  'visited',
] as const;

export function NoMatchView({ failure }: { failure: NoMatchFailure }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isPremium = useAppSelector(selectIsPremium);
  const filters = useAppSelector(selectEffectiveFilters);
  const { radiusM, removalCounts } = failure;
  const title = t('drawFailure.noMatch.title', {
    distance: formatDistance(radiusM),
  });
  useAnnouncement(title);

  const remedies = [
    {
      isHelpful: removalCounts.filtered > 0 || restrictsPlaceTypes(filters),
      label: t('drawFailure.changeFilters'),
      onPress: () => navigation.navigate('Filters'),
    },
    {
      isHelpful: isPremium && radiusM < MAX_RADIUS_M,
      label: t('drawFailure.widenRadius'),
      onPress: () => dispatch(startDraw({ radiusM: widenRadiusM(radiusM) })),
    },
    {
      isHelpful: removalCounts.visited > 0,
      label: t('drawFailure.goAgain'),
      onPress: () => dispatch(startDraw({ radiusM, mode: 'repeat' })),
    },
  ].filter(remedy => remedy.isHelpful);

  return (
    <StateView
      illustration="plate"
      title={title}
      message={describeCauses(failure, filters, t)}
    >
      {remedies.map(({ label, onPress }, index) => (
        <Button
          key={label}
          variant={index === 0 ? 'primary' : 'secondary'}
          label={label}
          onPress={onPress}
        />
      ))}
      <RetryButtons isPrimary={remedies.length === 0} />
    </StateView>
  );
}

function describeCauses(
  { isComplete, removalCounts }: NoMatchFailure,
  filters: FilterSettings,
  t: TFunction,
): string {
  if (!isComplete) {
    return removalCounts.visited > 0
      ? t('drawFailure.noMatch.sampledVisited')
      : t('drawFailure.noMatch.sampled');
  }
  const causes = REMOVAL_CAUSES.filter(cause => removalCounts[cause] > 0);
  if (causes.length === 0) {
    // A search for certain types does not see the other places.
    return restrictsPlaceTypes(filters)
      ? t('drawFailure.noMatch.closedCuisines')
      : t('drawFailure.noMatch.closed');
  }
  return t(
    restrictsPlaceTypes(filters)
      ? 'drawFailure.noMatch.causesOfTypes'
      : 'drawFailure.noMatch.causes',
    {
      count: causes.reduce((sum, cause) => sum + removalCounts[cause], 0),
      causes: causes
        .map(cause =>
          t(`drawFailure.noMatch.${cause}`, { count: removalCounts[cause] }),
        )
        .join(t('format.listSeparator')),
    },
  );
}
