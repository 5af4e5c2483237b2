import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DrawGate } from '../../components/draw/DrawGate';
import { DrawOrbit } from '../../components/draw/DrawOrbit';
import { LocationBlockedView } from '../../components/draw/LocationBlockedView';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectLocationAccess } from '../../store/device/deviceSlice';
import {
  selectIsDrawing,
  selectIsWalking,
} from '../../store/draw/drawSelectors';
import { startDraw } from '../../store/draw/drawThunks';
import { GiveUpButton } from './GiveUpButton';
import { WalkView } from './WalkView';

export function NavigateScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const access = useAppSelector(selectLocationAccess);
  const isDrawing = useAppSelector(selectIsDrawing);
  const isWalking = useAppSelector(selectIsWalking);

  if (!isWalking) {
    return (
      <Screen edges={['top']} title={t('screens.Navigate')}>
        <DrawGate drawLabel={t('navigate.startDraw')}>
          {isDrawing ? (
            <DrawOrbit />
          ) : (
            <StateView
              illustration="compass"
              title={t('navigate.idleTitle')}
              message={t('navigate.idleMessage')}
            >
              <Button
                label={t('navigate.startDraw')}
                onPress={() => dispatch(startDraw())}
              />
            </StateView>
          )}
        </DrawGate>
      </Screen>
    );
  }

  if (access !== 'granted') {
    return (
      <Screen edges={['top']} title={t('screens.Navigate')}>
        <Banner tone="info" message={t('location.walkPaused')} />
        <LocationBlockedView access={access}>
          <GiveUpButton />
        </LocationBlockedView>
      </Screen>
    );
  }

  // Unmounted behind another tab, so that a fix renders nothing there.
  return isFocused && <WalkView />;
}
