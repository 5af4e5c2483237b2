import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch } from '../../hooks/useStore';
import { failureDismissed } from '../../store/draw/drawSlice';
import { retryDraw } from '../../store/draw/drawThunks';
import { spacing } from '../../theme/tokens';
import { Button } from '../Button';

/** `isPrimary` is false where another remedy comes first. */
export function RetryButtons({ isPrimary }: { isPrimary: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  return (
    <View style={isPrimary ? styles.column : styles.row}>
      <Button
        variant={isPrimary ? 'primary' : 'link'}
        label={t('common.tryAgain')}
        onPress={() => dispatch(retryDraw())}
      />
      <Button
        variant="link"
        label={t('drawFailure.dismiss')}
        onPress={() => dispatch(failureDismissed())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
  },
});
