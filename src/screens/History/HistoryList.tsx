import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { GoogleMapsAttribution } from '../../components/GoogleMapsAttribution';
import { StateView } from '../../components/StateView';
import type { VisitGroup } from '../../domain/visits/history';
import type { Visit } from '../../domain/visits/visit';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../theme/tokens';
import { HistoryRow } from './HistoryRow';
import { HistoryTotals } from './HistoryTotals';
import { LovedToggle } from './LovedToggle';
import { SearchField } from './SearchField';
import { useHistoryItems, type HistoryItem } from './useHistoryItems';

export function HistoryList({ visits }: { visits: Visit[] }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const [isLovedOnly, setIsLovedOnly] = useState(false);
  // Not deferred: FlashList updates its layout during render, and throws if that render is interrupted.
  const items = useHistoryItems(visits, query, isLovedOnly);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="title">
          {t('screens.History')}
        </AppText>
        <GoogleMapsAttribution />
      </View>
      <FlashList
        data={items}
        keyExtractor={getItemKey}
        getItemType={item => ('period' in item ? 'heading' : 'visit')}
        renderItem={renderItem}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <View style={styles.header}>
            <HistoryTotals visits={visits} />
            <View style={styles.searchRow}>
              <SearchField query={query} onChange={setQuery} />
              <LovedToggle isOn={isLovedOnly} onChange={setIsLovedOnly} />
            </View>
          </View>
        }
        ListEmptyComponent={
          <View style={styles.empty}>
            <StateView
              illustration="magnifier"
              title={t('history.noResultsTitle')}
              message={t(
                isLovedOnly
                  ? 'history.noLovedMessage'
                  : 'history.noResultsMessage',
              )}
            />
          </View>
        }
      />
    </View>
  );
}

function getItemKey(item: HistoryItem): string {
  return 'period' in item ? `${item.period} ${item.startMs}` : item.id;
}

function renderItem({ item }: { item: HistoryItem }) {
  return 'period' in item ? (
    <GroupHeading group={item} />
  ) : (
    <HistoryRow visit={item} />
  );
}

function GroupHeading({ group }: { group: VisitGroup }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();

  return (
    <View style={styles.groupHeading}>
      <AppText role="heading" variant="bodyStrong">
        {group.period === 'month'
          ? formatMonth(group.startMs)
          : t(`history.${group.period}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  searchRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  empty: { padding: spacing.xl },
  groupHeading: { padding: spacing.lg, paddingBottom: spacing.xs },
});
