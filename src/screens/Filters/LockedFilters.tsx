import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LockedView } from '../../components/LockedView';
import { CUISINES } from '../../domain/places/cuisine';
import { useIsCompact } from '../../hooks/useIsCompact';
import { spacing } from '../../theme/tokens';
import { CuisineChip } from './CuisineChip';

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
      <View style={styles.chips}>
        {cuisines.map(cuisine => (
          <CuisineChip
            key={cuisine}
            cuisine={cuisine}
            onPress={() =>
              navigation.navigate('Premium', { feature: 'filters' })
            }
          />
        ))}
      </View>
    </LockedView>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
