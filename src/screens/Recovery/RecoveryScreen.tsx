import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useProblemReport } from '../../hooks/useProblemReport';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  selectIsWalking,
  selectLastLunch,
} from '../../store/draw/drawSelectors';
import { discardWalk } from '../../store/draw/drawThunks';

/** Replaces the navigator after a render error. The store keeps running. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const shareProblemReport = useProblemReport();
  const isWalking = useAppSelector(selectIsWalking);
  const lastLunch = useAppSelector(selectLastLunch);
  const confirmEndWalk = useConfirmation('giveUp', endWalk);

  // The walk and its lunch are shown again after a restart, so an error in them would recur.
  function endWalk() {
    dispatch(discardWalk());
    resetErrorBoundary();
  }

  return (
    <Screen edges={['top', 'bottom']}>
      <StateView
        illustration="fryingPan"
        title={t('recovery.title')}
        message={t('recovery.message')}
      >
        <Button label={t('common.tryAgain')} onPress={resetErrorBoundary} />
        {(isWalking || lastLunch) && (
          <Button
            variant="secondary"
            label={t(isWalking ? 'recovery.endWalk' : 'recovery.closeLunch')}
            onPress={isWalking ? confirmEndWalk : endWalk}
          />
        )}
        <Button
          variant="link"
          label={t('settings.reportProblem')}
          onPress={shareProblemReport}
        />
      </StateView>
    </Screen>
  );
}
