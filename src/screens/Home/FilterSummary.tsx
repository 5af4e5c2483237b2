import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { InfoRow, RowDivider } from '../../components/InfoRow';
import { Touchable } from '../../components/Touchable';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsPremium } from '../../store/account/accountSelectors';
import { spacing } from '../../theme/tokens';
import { useFilterTexts } from './useFilterTexts';

export function FilterSummary() {
  const navigation = useNavigation();
  const isPremium = useAppSelector(selectIsPremium);
  const texts = useFilterTexts();

  return (
    <Card>
      <InfoRow icon="walk" title={texts.radius} detail={texts.walk} />
      <RowDivider />
      <InfoRow
        icon="filters"
        title={texts.food}
        detail={texts.limits}
        trailingIcon={isPremium ? 'forward' : 'lock'}
        aria-label={texts.spokenLabel}
        onPress={() => navigation.navigate('Filters')}
      />
    </Card>
  );
}

/** The summary in one line. */
export function FilterLink() {
  const navigation = useNavigation();
  const { radius, food, spokenLabel } = useFilterTexts();

  return (
    <Touchable
      aria-label={spokenLabel}
      onPress={() => navigation.navigate('Filters')}
      style={styles.link}
    >
      <Icon name="filters" color="textSecondary" size={13} />
      <AppText variant="detail" color="textSecondary">
        {radius} · {food}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
