import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { InfoRow, RowDivider } from '../../components/InfoRow';
import { estimateWalkDurationS } from '../../domain/draw/walkingTime';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsPremium } from '../../store/account/accountSelectors';
import { selectEffectiveFilters } from '../../store/draw/drawSelectors';

const MAX_NAMED_CUISINES = 2;

export function FilterSummary() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance, formatDuration, formatPriceLevel, formatRating } =
    useFormatter();
  const isPremium = useAppSelector(selectIsPremium);
  const { radiusM, categories, maxPrice, minRating, excludeDays } =
    useAppSelector(selectEffectiveFilters);

  const cuisineNames = categories
    .slice(0, MAX_NAMED_CUISINES)
    .map(cuisine => t(`categories.${cuisine}`))
    .join(t('format.listSeparator'));
  const unnamedCount = categories.length - MAX_NAMED_CUISINES;
  const cuisines =
    unnamedCount > 0
      ? `${cuisineNames} +${unnamedCount}`
      : cuisineNames || t('home.anyCuisine');
  const limits = [
    maxPrice && t('home.maxPrice', { price: formatPriceLevel(maxPrice) }),
    minRating && `${formatRating(minRating)}+`,
    t('home.skipDays', { days: excludeDays }),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Card>
      <InfoRow
        icon="walk"
        title={t('home.radius', { distance: formatDistance(radiusM) })}
        detail={t('home.radiusDetail', {
          duration: formatDuration(estimateWalkDurationS(radiusM)),
        })}
      />
      <RowDivider />
      <InfoRow
        icon="filters"
        title={cuisines}
        detail={limits}
        trailingIcon={isPremium ? 'forward' : 'lock'}
        aria-label={t(
          isPremium ? 'home.filtersLabel' : 'home.filtersLockedLabel',
          { summary: `${cuisines} · ${limits}` },
        )}
        onPress={() => navigation.navigate('Filters')}
      />
    </Card>
  );
}
