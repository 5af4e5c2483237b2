import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/SegmentedControl';
import {
  EXCLUDE_DAYS_OPTIONS,
  MAX_PRICE_OPTIONS,
  MIN_RATING_OPTIONS,
} from '../../domain/draw/filters';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectEffectiveFilters } from '../../store/draw/drawSelectors';
import { filtersChanged } from '../../store/filtersSlice';
import { CuisineFilter, DietFilter } from './FoodFilters';
import { RadiusSlider } from './RadiusSlider';

export function FilterControls() {
  const { t } = useTranslation();
  const { formatPriceLevel, formatRating } = useFormatter();
  const dispatch = useAppDispatch();
  const filters = useAppSelector(selectEffectiveFilters);
  const noLimitOption = { value: undefined, label: t('filters.any') };

  return (
    <>
      <RadiusSlider
        radiusM={filters.radiusM}
        onChange={radiusM => dispatch(filtersChanged({ radiusM }))}
      />
      <DietFilter filters={filters} />
      <CuisineFilter filters={filters} />
      <SegmentedControl
        title={t('filters.maxPrice')}
        note={t('filters.maxPriceNote')}
        options={[
          noLimitOption,
          ...MAX_PRICE_OPTIONS.map(level => ({
            value: level,
            label: formatPriceLevel(level),
            spokenLabel: t('place.priceLabel', { level }),
          })),
        ]}
        selectedValue={filters.maxPrice}
        onChange={maxPrice => dispatch(filtersChanged({ maxPrice }))}
      />
      <SegmentedControl
        title={t('filters.minRating')}
        note={t('filters.minRatingNote')}
        options={[
          noLimitOption,
          ...MIN_RATING_OPTIONS.map(rating => ({
            value: rating,
            label: `${formatRating(rating)}+`,
          })),
        ]}
        selectedValue={filters.minRating}
        onChange={minRating => dispatch(filtersChanged({ minRating }))}
      />
      <SegmentedControl
        title={t('filters.excludeDays')}
        options={EXCLUDE_DAYS_OPTIONS.map(days => ({
          value: days,
          label: t('filters.days', { days }),
        }))}
        selectedValue={filters.excludeDays}
        onChange={excludeDays => dispatch(filtersChanged({ excludeDays }))}
      />
    </>
  );
}
