import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { LockedView } from '../../components/LockedView';
import { Thumbnail } from '../../components/place/Thumbnail';
import { maskName } from '../../domain/visits/history';
import type { Visit } from '../../domain/visits/visit';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useAppSelector } from '../../hooks/useStore';
import { selectStartOfTodayMs } from '../../store/device/deviceSlice';
import { listRowStyle } from '../../theme/tokens';
import { HistoryTotals } from './HistoryTotals';

export function LockedHistory({ visits }: { visits: Visit[] }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();

  return (
    <LockedView
      feature="history"
      title={t('history.lockedTitle')}
      message={t('history.lockedMessage')}
    >
      {visits.length > 0 && (
        <>
          {!isCompact && <HistoryTotals visits={visits} />}
          <Card>
            {visits.slice(0, isCompact ? 1 : 3).map(visit => (
              <MaskedRow key={visit.id} visit={visit} />
            ))}
          </Card>
        </>
      )}
    </LockedView>
  );
}

function MaskedRow({ visit: { arrivedAt, place } }: { visit: Visit }) {
  const { formatCategory, formatRelativeDay } = useFormatter();
  const todayMs = useAppSelector(selectStartOfTodayMs);

  return (
    <View style={styles.row}>
      <Thumbnail category={place.category} size={48} />
      <View style={styles.text}>
        <AppText aria-hidden variant="bodyStrong" numberOfLines={1}>
          {maskName(place.name)}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {formatRelativeDay(arrivedAt, todayMs)} · {formatCategory(place)}
        </AppText>
      </View>
      <Icon name="lock" color="textSecondary" size={14} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: listRowStyle,
  text: { flex: 1 },
});
