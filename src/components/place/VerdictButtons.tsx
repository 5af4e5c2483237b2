import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Place } from '../../domain/places/place';
import { createPlaceVerdict, VERDICTS } from '../../domain/visits/verdict';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTheme } from '../../hooks/useTheme';
import {
  selectVerdictsByPlaceId,
  verdictRemoved,
  verdictSet,
} from '../../store/visits/verdictsSlice';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const verdictStyles = {
  loved: {
    icon: 'heart',
    iconColor: 'heart',
    selectedFill: 'buttonBackground',
  },
  blocked: {
    icon: 'ban',
    iconColor: 'linkText',
    selectedFill: 'destructiveBackground',
  },
} as const;

/** "Loved it" and "Never again". A second press withdraws the verdict. */
export function VerdictButtons({ place }: { place: Place }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const selectedVerdict = useAppSelector(selectVerdictsByPlaceId).get(
    place.placeId,
  );

  return (
    <View style={styles.row}>
      {VERDICTS.map(verdict => {
        const { icon, iconColor, selectedFill } = verdictStyles[verdict];
        const isSelected = verdict === selectedVerdict;
        const backgroundColor =
          colors[isSelected ? selectedFill : 'accentBackground'];
        return (
          <Touchable
            key={verdict}
            role="checkbox"
            aria-checked={isSelected}
            onPress={() =>
              dispatch(
                isSelected
                  ? verdictRemoved(place.placeId)
                  : verdictSet(createPlaceVerdict(place, verdict)),
              )
            }
            style={[styles.button, { backgroundColor }]}
          >
            <Icon
              name={icon}
              color={isSelected ? 'onAccent' : iconColor}
              size={16}
            />
            <AppText
              variant="bodyStrong"
              color={isSelected ? 'onAccent' : 'linkText'}
            >
              {t(`verdicts.${verdict}`)}
            </AppText>
          </Touchable>
        );
      })}
      {selectedVerdict === 'blocked' && (
        <AppText
          variant="caption"
          color="textSecondary"
          isCentered
          style={styles.note}
        >
          {t('verdicts.blockedNote')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: {
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.md,
  },
  note: { width: '100%' },
});
