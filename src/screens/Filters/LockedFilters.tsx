import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LockedView } from '../../components/LockedView';
import { CUISINES } from '../../domain/places/cuisine';
import { useIsCompact } from '../../hooks/useIsCompact';
import { categoryArtwork } from '../../theme/illustrations';
import { Chip, ChipGroup } from './Chip';

const COMPACT_CUISINE_COUNT = 4;

export function LockedFilters() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cuisines = useIsCompact()
    ? CUISINES.slice(0, COMPACT_CUISINE_COUNT)
    : CUISINES;

  return (
    <LockedView
      feature="filters"
      title={t('filters.lockedTitle')}
      message={t('filters.lockedMessage')}
    >
      <ChipGroup>
        {cuisines.map(cuisine => (
          <Chip
            key={cuisine}
            label={t(`categories.${cuisine}`)}
            illustration={categoryArtwork[cuisine].illustration}
            onPress={() =>
              navigation.navigate('Premium', { feature: 'filters' })
            }
          />
        ))}
      </ChipGroup>
    </LockedView>
  );
}
