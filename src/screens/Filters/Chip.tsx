import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Illustration } from '../../components/Illustration';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../hooks/useTheme';
import type { IllustrationName } from '../../theme/illustrations';
import { radii, spacing } from '../../theme/tokens';

const selectionColors = {
  none: { text: 'text', fill: 'surface', border: 'surface' },
  only: { text: 'linkText', fill: 'accentBackground', border: 'linkText' },
  except: { text: 'error', fill: 'errorBackground', border: 'error' },
} as const;

interface ChipProps {
  label: string;
  illustration: IllustrationName;
  /** Undefined makes the chip a plain button instead of a checkbox. */
  selection?: keyof typeof selectionColors;
  onPress: () => void;
}

export function Chip({ label, illustration, selection, onPress }: ChipProps) {
  const { colors } = useTheme();
  const { text, fill, border } = selectionColors[selection ?? 'none'];

  return (
    <Touchable
      role={selection ? 'checkbox' : 'button'}
      aria-checked={selection && selection !== 'none'}
      onPress={onPress}
      style={[
        styles.chip,
        { backgroundColor: colors[fill], borderColor: colors[border] },
      ]}
    >
      {selection === 'except' ? (
        <Icon name="ban" color={text} size={20} />
      ) : (
        <Illustration name={illustration} size={20} />
      )}
      <AppText variant="label" color={text}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function ChipGroup({ children }: PropsWithChildren) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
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
