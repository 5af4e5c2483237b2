import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { VisitRow } from '../../components/place/VisitRow';
import type { Visit } from '../../domain/visits/visit';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTheme } from '../../hooks/useTheme';
import { selectStartOfTodayMs } from '../../store/device/deviceSlice';
import { selectVerdictsByPlaceId } from '../../store/visits/verdictsSlice';
import { deleteVisit } from '../../store/visits/visitsThunks';
import { spacing } from '../../theme/tokens';

export function HistoryRow({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatCategory, formatRating, formatRelativeDay } = useFormatter();
  const dispatch = useAppDispatch();
  const todayMs = useAppSelector(selectStartOfTodayMs);
  const verdict = useAppSelector(state =>
    selectVerdictsByPlaceId(state).get(visit.placeId),
  );
  const details = [
    formatRelativeDay(visit.arrivedAt, todayMs),
    formatCategory(visit.place),
    visit.place.rating && formatRating(visit.place.rating),
    verdict === 'blocked' && t('verdicts.blocked'),
  ];
  const handleDelete = () => dispatch(deleteVisit(visit.id));

  return (
    <ReanimatedSwipeable
      // FlashList recycles rows, and a recycled row must not keep the swipe state.
      key={visit.id}
      overshootRight={false}
      renderRightActions={() => (
        <Touchable
          aria-label={t('history.deleteVisit', { name: visit.place.name })}
          onPress={handleDelete}
          style={[
            styles.delete,
            { backgroundColor: colors.destructiveBackground },
          ]}
        >
          <Icon name="trash" color="onAccent" />
          <AppText variant="label" color="onAccent">
            {t('common.delete')}
          </AppText>
        </Touchable>
      )}
    >
      <View style={[styles.row, { backgroundColor: colors.background }]}>
        <VisitRow
          visit={visit}
          detail={details.filter(Boolean).join(' · ')}
          isLoved={verdict === 'loved'}
          thumbnailSize={64}
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'delete' && handleDelete()
          }
        />
      </View>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg },
  delete: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
});
