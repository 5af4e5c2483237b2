import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { LockedView } from '../../components/LockedView';
import { CategoryArtwork } from '../../components/place/CategoryArtwork';
import type { Visit } from '../../domain/visits/visit';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useTheme } from '../../hooks/useTheme';
import { listRowStyle, radii, spacing } from '../../theme/tokens';
import { HistoryTotals } from './HistoryTotals';

const PREVIEW_CATEGORIES = ['ramen', 'vegetarian', 'italian'];

export function LockedHistory({ visits }: { visits: Visit[] }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();

  return (
    <LockedView
      feature="history"
      title={t('history.lockedTitle')}
      message={t('history.lockedMessage')}
    >
      {visits.length > 0 && <HistoryTotals visits={visits} />}
      {!isCompact && (
        <Card aria-hidden>
          {PREVIEW_CATEGORIES.map(category => (
            <PreviewRow key={category} category={category} />
          ))}
        </Card>
      )}
    </LockedView>
  );
}

function PreviewRow({ category }: { category: string }) {
  const backgroundColor = useTheme().colors.border;

  return (
    <View style={styles.row}>
      <View style={styles.thumbnail}>
        <CategoryArtwork category={category} illustrationSize={30} />
      </View>
      <View style={styles.lines}>
        <View style={[styles.nameLine, { backgroundColor }]} />
        <View style={[styles.detailLine, { backgroundColor }]} />
      </View>
      <Icon name="lock" color="textSecondary" size={14} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: listRowStyle,
  thumbnail: {
    width: 48,
    height: 48,
    borderRadius: radii.sm,
    overflow: 'hidden',
  },
  lines: { flex: 1, gap: spacing.sm },
  nameLine: { width: '70%', height: 12, borderRadius: radii.pill },
  detailLine: {
    width: '45%',
    height: 8,
    borderRadius: radii.pill,
    opacity: 0.6,
  },
});
