import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Illustration } from '../../components/Illustration';
import { Touchable } from '../../components/Touchable';
import type { Cuisine } from '../../domain/places/cuisine';
import { useTheme } from '../../hooks/useTheme';
import { categoryArtwork } from '../../theme/illustrations';
import { radii, spacing } from '../../theme/tokens';

interface CuisineChipProps {
  cuisine: Cuisine;
  /** Undefined makes the chip a plain button instead of a checkbox. */
  isSelected?: boolean;
  onPress: () => void;
}

export function CuisineChip({
  cuisine,
  isSelected,
  onPress,
}: CuisineChipProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.chip,
        {
          backgroundColor: isSelected
            ? colors.accentBackground
            : colors.surface,
          borderColor: isSelected ? colors.linkText : colors.surface,
        },
      ]}
    >
      <Illustration name={categoryArtwork[cuisine].illustration} size={22} />
      <AppText variant="label" color={isSelected ? 'linkText' : 'text'}>
        {t(`categories.${cuisine}`)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexGrow: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderWidth: 1.5,
    borderRadius: radii.pill,
  },
});
