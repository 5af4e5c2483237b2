import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../hooks/useTheme';
import { listRowStyle, radii, spacing } from '../../theme/tokens';

interface LicenseRowProps {
  packageName: string;
  licenseId: string;
  paragraphs: string[];
}

/** A package's name, which expands to its license text. */
export function LicenseRow({
  packageName,
  licenseId,
  paragraphs,
}: LicenseRowProps) {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View style={[styles.row, { borderColor: colors.border }]}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={listRowStyle}
      >
        <View style={styles.summary}>
          <AppText variant="bodyStrong">{packageName}</AppText>
          <AppText variant="detail" color="textSecondary">
            {licenseId}
          </AppText>
        </View>
        <Icon
          name={isExpanded ? 'collapse' : 'expand'}
          color="textSecondary"
          size={14}
        />
      </Touchable>
      {isExpanded && (
        <View style={[styles.text, { backgroundColor: colors.surface }]}>
          {paragraphs.map((paragraph, index) => (
            <AppText
              key={index}
              variant="detail"
              accessibilityLanguage="en"
              selectable
            >
              {paragraph}
            </AppText>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: StyleSheet.hairlineWidth },
  summary: { flex: 1 },
  text: {
    gap: spacing.md,
    marginBottom: spacing.md,
    padding: spacing.md,
    borderRadius: radii.sm,
  },
});
