import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { PlaceActions } from '../../components/place/PlaceActions';
import { PlaceLayout } from '../../components/place/PlaceLayout';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectRevealedVisit } from '../../store/draw/drawSelectors';
import { revealClosed } from '../../store/draw/drawSlice';
import { rejectRevealedPlace } from '../../store/draw/drawThunks';
import { spacing } from '../../theme/tokens';
import { Confetti } from './Confetti';

export function RevealScreen() {
  const { t } = useTranslation();
  const { backButton, screenReader } = useServices();
  const dispatch = useAppDispatch();
  const visit = useAppSelector(selectRevealedVisit);
  const isCompact = useIsCompact();
  const confirmRejection = useConfirmation('rejectPlace', () =>
    dispatch(rejectRevealedPlace()),
  );

  useEffect(() => {
    screenReader.announceText(t('reveal.announcement'));
  }, [screenReader, t]);

  useFocusEffect(
    useCallback(
      () => backButton.interceptPress(() => dispatch(revealClosed())),
      [backButton, dispatch],
    ),
  );

  if (!visit) {
    return null;
  }

  const drawAgainButton = (
    <Button
      variant="link"
      label={t('reveal.drawAgain')}
      onPress={confirmRejection}
      style={styles.drawAgain}
    />
  );

  return (
    <>
      <PlaceLayout
        visit={visit}
        summaryPrefix={t('reveal.summary')}
        isArrival
        footer={
          <>
            <PlaceActions
              place={visit.place}
              action={{
                label: t('reveal.done'),
                onPress: () => dispatch(revealClosed()),
              }}
            />
            {!isCompact && drawAgainButton}
          </>
        }
      >
        {isCompact && drawAgainButton}
      </PlaceLayout>
      <Confetti />
    </>
  );
}

const styles = StyleSheet.create({
  // Apart from "Done", so that a near miss presses nothing.
  drawAgain: { alignSelf: 'center', marginTop: spacing.md },
});
