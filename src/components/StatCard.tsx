import { StyleSheet, View } from 'react-native';
import { useIsCompact } from '../hooks/useIsCompact';
import { useTheme } from '../hooks/useTheme';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';

interface StatCardProps {
  stats: { value: string; label: string }[];
}

export function StatCard({ stats }: StatCardProps) {
  const { colors } = useTheme();
  const isCompact = useIsCompact();

  return (
    <Card style={[styles.card, !isCompact && styles.tallCard]}>
      <View style={styles.stats}>
        {stats.map(({ value, label }) => (
          <View
            key={label}
            accessible
            style={[styles.stat, { borderColor: colors.border }]}
          >
            <AppText
              variant={isCompact ? 'headline' : 'heading'}
              isCentered
              isTabular
            >
              {value}
            </AppText>
            <AppText variant="detail" color="textSecondary" isCentered>
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0 },
  tallCard: { paddingVertical: spacing.md },
  stats: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    overflow: 'hidden',
  },
  // The negative margin hides the divider of the first stat in each row.
  stat: {
    flexGrow: 1,
    minWidth: '30%',
    marginLeft: -1,
    paddingHorizontal: spacing.xs,
    borderLeftWidth: 1,
  },
});
