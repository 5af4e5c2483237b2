import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radii, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Section } from './Section';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  title: string;
  note?: string;
  options: { value: Value; label: string; spokenLabel?: string }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
  /** Controls that the selected option applies to. */
  children?: ReactNode;
}

export function SegmentedControl<Value>({
  title,
  note,
  options,
  selectedValue,
  onChange,
  children,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();

  return (
    <Section title={title} note={note}>
      <View
        role="radiogroup"
        aria-label={title}
        style={[styles.track, { backgroundColor: colors.surface }]}
      >
        {options.map(({ value, label, spokenLabel }) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={label}
              role="radio"
              aria-checked={isSelected}
              aria-label={spokenLabel}
              onPress={() => onChange(value)}
              style={[
                styles.segment,
                isSelected && { backgroundColor: colors.buttonBackground },
              ]}
            >
              <AppText
                variant="label"
                color={isSelected ? 'onAccent' : 'text'}
                isCentered
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      {children}
    </Section>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radii.md,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
  },
});
