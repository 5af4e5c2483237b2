import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { useAppDispatch } from '../../hooks/useStore';
import { recordArrival } from '../../store/draw/drawThunks';
import type { Walk } from '../../store/guidance/guidanceSelectors';
import { pocketModeChanged } from '../../store/guidance/guidanceSlice';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { GiveUpButton } from './GiveUpButton';

export function WalkActions({
  walk: { instruction, isLastStretch },
}: {
  walk: Walk;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  return (
    <View style={styles.actions}>
      {instruction.action === 'route_end' ? (
        <Button
          variant={isLastStretch ? 'secondary' : 'primary'}
          icon="check"
          label={t('navigate.confirmArrival')}
          onPress={() => dispatch(recordArrival())}
          style={styles.button}
        />
      ) : (
        <Button
          variant={isLastStretch ? 'onAccent' : 'secondary'}
          icon="lock"
          label={t('pocket.start')}
          onPress={() => dispatch(pocketModeChanged(true))}
          style={styles.button}
        />
      )}
      <GiveUpButton
        variant={isLastStretch ? 'onAccent' : 'destructive'}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE },
});
