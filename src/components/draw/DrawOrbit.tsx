import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  selectDrawStage,
  selectIsDrawing,
} from '../../store/draw/drawSelectors';
import { abandonDraw, startDraw } from '../../store/draw/drawThunks';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { OrbitButton } from './OrbitButton';

/** The draw button, which is also the spinner while a draw runs. */
export function DrawOrbit() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isDrawing = useAppSelector(selectIsDrawing);
  const stage = useAppSelector(selectDrawStage);

  return (
    <View style={styles.container}>
      <OrbitButton
        icon="dice"
        label={t(isDrawing ? 'home.deciding' : 'home.decide')}
        isBusy={isDrawing}
        onPress={() => dispatch(startDraw())}
      />
      <View style={styles.caption}>
        {isDrawing ? (
          <>
            <AppText variant="detail" color="textSecondary" isCentered>
              {t(`drawStages.${stage ?? 'locating'}`)}
            </AppText>
            <Button
              variant="link"
              label={t('common.cancel')}
              onPress={() => dispatch(abandonDraw())}
            />
          </>
        ) : (
          <AppText variant="detail" color="textSecondary" isCentered>
            {t('home.hint')}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  caption: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
  },
});
