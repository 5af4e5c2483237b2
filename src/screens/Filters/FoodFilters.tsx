import { useTranslation } from 'react-i18next';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { CUISINE_MODES, type FilterSettings } from '../../domain/draw/filters';
import { CUISINES, DIETS, type Cuisine } from '../../domain/places/cuisine';
import { useAppDispatch } from '../../hooks/useStore';
import { filtersChanged } from '../../store/filtersSlice';
import { categoryArtwork } from '../../theme/illustrations';
import { Chip, ChipGroup } from './Chip';

const dietIllustrations = {
  vegetarian: 'salad',
  vegan: 'seedling',
  halal: 'flatbread',
} as const;

export function DietFilter({ filters }: { filters: FilterSettings }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  return (
    <Section title={t('filters.diet')} note={t('filters.dietNote')}>
      <ChipGroup>
        {DIETS.map(diet => {
          const isSelected = diet === filters.diet;
          return (
            <Chip
              key={diet}
              label={t(`diets.${diet}`)}
              illustration={dietIllustrations[diet]}
              selection={isSelected ? 'only' : 'none'}
              onPress={() =>
                dispatch(
                  filtersChanged({ diet: isSelected ? undefined : diet }),
                )
              }
            />
          );
        })}
      </ChipGroup>
    </Section>
  );
}

export function CuisineFilter({ filters }: { filters: FilterSettings }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function toggleCuisine(cuisine: Cuisine) {
    const categories = filters.categories.includes(cuisine)
      ? filters.categories.filter(selected => selected !== cuisine)
      : [...filters.categories, cuisine];
    dispatch(filtersChanged({ categories }));
  }

  return (
    <SegmentedControl
      title={t('filters.cuisine')}
      note={t('filters.cuisineNote')}
      options={CUISINE_MODES.map(value => ({
        value,
        label: t(`filters.cuisineModes.${value}`),
      }))}
      selectedValue={filters.cuisineMode}
      onChange={cuisineMode => dispatch(filtersChanged({ cuisineMode }))}
    >
      <ChipGroup>
        {CUISINES.map(cuisine => (
          <Chip
            key={cuisine}
            label={t(`categories.${cuisine}`)}
            illustration={categoryArtwork[cuisine].illustration}
            selection={
              filters.categories.includes(cuisine)
                ? filters.cuisineMode
                : 'none'
            }
            onPress={() => toggleCuisine(cuisine)}
          />
        ))}
      </ChipGroup>
    </SegmentedControl>
  );
}
