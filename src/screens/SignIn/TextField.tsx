import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { AppText } from '../../components/AppText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { radii, spacing, typography } from '../../theme/tokens';

interface TextFieldProps extends TextInputProps {
  label: string;
  errorMessage: string | null;
}

export function TextField({
  label,
  errorMessage,
  style,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const borderColor = errorMessage ? colors.error : colors.accentStart;
  useAnnouncement(errorMessage);

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label">
        {label}
      </AppText>
      <TextInput
        {...inputProps}
        aria-label={label}
        style={[styles.input, { color: colors.text, borderColor }, style]}
      />
      {errorMessage !== null && (
        <AppText variant="detail" color="error">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: {
    minHeight: 54,
    paddingHorizontal: spacing.lg,
    borderWidth: 2,
    borderRadius: radii.md,
    fontSize: typography.headline.fontSize,
  },
});
