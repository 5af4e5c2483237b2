import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../hooks/useTheme';
import { MIN_TOUCH_SIZE, radii, spacing, typography } from '../../theme/tokens';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const flexBasis = useIsLargeText() ? '100%' : '50%';

  return (
    <View
      style={[styles.field, { backgroundColor: colors.surface, flexBasis }]}
    >
      <Icon name="search" color="textSecondary" size={15} />
      <TextInput
        aria-label={t('history.search')}
        placeholder={t('history.search')}
        placeholderTextColor={colors.textSecondary}
        value={query}
        onChangeText={onChange}
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: colors.text }]}
      />
      {query !== '' && (
        <IconButton
          icon="close"
          label={t('history.clearSearch')}
          color="textSecondary"
          fill="surface"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.sm,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    fontSize: typography.body.fontSize,
  },
});
