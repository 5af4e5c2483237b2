import { useTranslation } from 'react-i18next';
import { estimateUpperWalkDurationS } from '../../domain/draw/walkingTime';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsPremium } from '../../store/account/accountSelectors';
import { selectEffectiveFilters } from '../../store/draw/drawSelectors';

const MAX_NAMED_CUISINES = 2;

function joinParts(parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Describes the filters that apply to the next draw. */
export function useFilterTexts() {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatPriceLevel, formatRating } =
    useFormatter();
  const isPremium = useAppSelector(selectIsPremium);
  const {
    radiusM,
    diet,
    cuisineMode,
    categories,
    maxPrice,
    minRating,
    excludeDays,
  } = useAppSelector(selectEffectiveFilters);

  function describeCuisines(): string {
    if (categories.length === 0) {
      return t('home.anyCuisine');
    }
    const names = categories
      .slice(0, MAX_NAMED_CUISINES)
      .map(cuisine => t(`categories.${cuisine}`))
      .join(t('format.listSeparator'));
    const unnamedCount = categories.length - MAX_NAMED_CUISINES;
    const cuisines = unnamedCount > 0 ? `${names} +${unnamedCount}` : names;
    return cuisineMode === 'only'
      ? cuisines
      : t('home.exceptCuisines', { cuisines });
  }

  const food = joinParts([diet && t(`diets.${diet}`), describeCuisines()]);
  const limits = joinParts([
    maxPrice && t('home.maxPrice', { price: formatPriceLevel(maxPrice) }),
    minRating && `${formatRating(minRating)}+`,
    t('home.skipDays', { days: excludeDays }),
  ]);

  return {
    radius: t('home.radius', { distance: formatDistance(radiusM) }),
    walk: t('home.radiusDetail', {
      duration: formatDuration(estimateUpperWalkDurationS(radiusM)),
    }),
    food,
    limits,
    spokenLabel: t(
      isPremium ? 'home.filtersLabel' : 'home.filtersLockedLabel',
      {
        summary: joinParts([food, limits]),
      },
    ),
  };
}
