import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { RemovalCounts } from '../../domain/draw/candidates';
import { MAX_RADIUS_M, type FilterSettings } from '../../domain/draw/filters';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsPremium } from '../../store/account/accountSelectors';
import { selectEffectiveFilters } from '../../store/draw/drawSelectors';
import { failureDismissed, type DrawFailure } from '../../store/draw/drawSlice';
import { startDraw, startWiderDraw } from '../../store/draw/drawThunks';
import { Button } from '../Button';
import { StateView } from '../StateView';

const failureIllustrations = {
  offline: 'antenna',
  noFix: 'satellite',
  service: 'barrier',
  overloaded: 'barrier',
  noShortWalk: 'map',
  noMatch: 'plate',
} as const;

const REMOVAL_CAUSES = [
  'filtered',
  'closingSoon',
  'rejected',
  'visited',
] as const;

export function DrawFailureView({ failure }: { failure: DrawFailure }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const dispatch = useAppDispatch();
  const isPremium = useAppSelector(selectIsPremium);
  const filters = useAppSelector(selectEffectiveFilters);

  const isNoMatch = failure.reason === 'noMatch';
  const canWiden = isNoMatch && isPremium && filters.radiusM < MAX_RADIUS_M;
  const { title, message } = isNoMatch
    ? {
        title: t('drawFailure.noMatch.title', {
          distance: formatDistance(failure.radiusM),
        }),
        message: describeRemovals(failure.removalCounts, filters, t),
      }
    : t(`drawFailure.${failure.reason}`, { returnObjects: true });
  useAnnouncement(title);

  return (
    <StateView
      illustration={failureIllustrations[failure.reason]}
      title={title}
      message={message}
    >
      {canWiden && (
        <Button
          label={t('drawFailure.widenRadius')}
          onPress={() => dispatch(startWiderDraw())}
        />
      )}
      <Button
        variant={canWiden ? 'secondary' : 'primary'}
        label={t('common.tryAgain')}
        onPress={() => dispatch(startDraw())}
      />
      <Button
        variant="link"
        label={t('drawFailure.dismiss')}
        onPress={() => dispatch(failureDismissed())}
      />
    </StateView>
  );
}

function describeRemovals(
  counts: RemovalCounts,
  filters: FilterSettings,
  t: TFunction,
): string {
  const causes = REMOVAL_CAUSES.filter(cause => counts[cause] > 0);
  if (causes.length === 0) {
    // A search for certain cuisines does not see the other places.
    return filters.categories.length > 0
      ? t('drawFailure.noMatch.closedCuisines')
      : t('drawFailure.noMatch.closed');
  }
  return t('drawFailure.noMatch.causes', {
    count: causes.reduce((sum, cause) => sum + counts[cause], 0),
    causes: causes
      .map(cause => t(`drawFailure.noMatch.${cause}`, { count: counts[cause] }))
      .join(t('format.listSeparator')),
  });
}
