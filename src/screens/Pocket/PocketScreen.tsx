import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { GoogleMapsAttribution } from '../../components/GoogleMapsAttribution';
import { ManeuverIcon } from '../../components/guidance/ManeuverIcon';
import { Screen } from '../../components/Screen';
import { getTurnSide } from '../../domain/guidance/instructions';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTheme } from '../../hooks/useTheme';
import { formatInstruction } from '../../i18n/formatInstruction';
import { selectWalk } from '../../store/guidance/guidanceSelectors';
import { pocketModeChanged } from '../../store/guidance/guidanceSlice';
import { selectSettings } from '../../store/settingsSlice';
import { spacing } from '../../theme/tokens';
import { UnlockSlider } from './UnlockSlider';

/** Replaces every other screen, so that nothing but its slider responds to touch. */
export function PocketScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { backButton } = useServices();
  const dispatch = useAppDispatch();
  const { haptics } = useAppSelector(selectSettings);

  // An accidental back press would leave the app and pause guidance.
  useEffect(() => backButton.interceptPress(() => {}), [backButton]);

  const footer = (
    <View style={styles.footer}>
      <UnlockSlider onUnlock={() => dispatch(pocketModeChanged(false))} />
      <GoogleMapsAttribution isOnDark />
    </View>
  );

  return (
    <View style={[styles.screen, { backgroundColor: colors.pocketBackground }]}>
      <StatusBar hidden />
      <Screen edges={['top', 'bottom']} footer={footer}>
        <PocketInstruction />
        <AppText variant="detail" color="pocketText" isCentered>
          {t('pocket.legend')}
        </AppText>
        {!haptics && (
          <AppText variant="label" color="pocketText" isCentered>
            {t('pocket.hapticsOverride')}
          </AppText>
        )}
      </Screen>
    </View>
  );
}

function PocketInstruction() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const walk = useAppSelector(selectWalk);
  if (!walk) {
    return null;
  }
  const { action } = walk.instruction;
  // In a pocket, the compass says nothing about where the user faces.
  const { headline, detail, stairs, next } = formatInstruction(
    walk,
    walk.courseDeg,
    t,
    formatter,
  );

  return (
    <View accessible style={styles.instruction}>
      {getTurnSide(action) && (
        <ManeuverIcon action={action} size={48} color="pocketText" />
      )}
      <AppText variant="title" color="pocketText" isCentered isTabular>
        {headline}
      </AppText>
      <AppText color="pocketText" isCentered isTabular>
        {[detail, stairs, next].filter(Boolean).join('\n')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  instruction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  footer: { alignItems: 'center', gap: spacing.lg, paddingTop: spacing.lg },
});
