import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { CUISINES, type Cuisine } from '../../domain/places/cuisine';
import {
  EXCLUDE_DAYS_OPTIONS,
  MAX_PRICE_OPTIONS,
  MIN_RATING_OPTIONS,
} from '../../domain/draw/filters';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectEffectiveFilters } from '../../store/draw/drawSelectors';
import { filtersChanged } from '../../store/filtersSlice';
import { spacing } from '../../theme/tokens';
import { CuisineChip } from './CuisineChip';
import { RadiusSlider } from './RadiusSlider';

export function FilterControls() {
  const { t } = useTranslation();
  const { formatPriceLevel, formatRating } = useFormatter();
  const dispatch = useAppDispatch();
  const filters = useAppSelector(selectEffectiveFilters);
  const noLimitOption = { value: undefined, label: t('filters.any') };

  function toggleCuisine(cuisine: Cuisine) {
    const categories = filters.categories.includes(cuisine)
      ? filters.categories.filter(selected => selected !== cuisine)
      : [...filters.categories, cuisine];
    dispatch(filtersChanged({ categories }));
  }

  return (
    <>
      <RadiusSlider
        radiusM={filters.radiusM}
        onChange={radiusM => dispatch(filtersChanged({ radiusM }))}
      />
      <Section title={t('filters.cuisine')} note={t('filters.cuisineNote')}>
        <View style={styles.chips}>
          {CUISINES.map(cuisine => (
            <CuisineChip
              key={cuisine}
              cuisine={cuisine}
              isSelected={filters.categories.includes(cuisine)}
              onPress={() => toggleCuisine(cuisine)}
            />
          ))}
        </View>
      </Section>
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

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
