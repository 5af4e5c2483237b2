import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch } from '../../hooks/useStore';
import { useTheme } from '../../hooks/useTheme';
import { abandonDraw } from '../../store/draw/drawThunks';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { StateView } from '../StateView';

/** Shown while a draw waits for a fix beyond its first deadline. */
export function IndoorsView() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  useAnnouncement(t('home.indoorsTitle'));

  return (
    <StateView
      illustration="door"
      title={t('home.indoorsTitle')}
      message={t('home.indoorsMessage')}
    >
      <View style={styles.stage}>
        <ActivityIndicator aria-hidden color={colors.linkText} />
        <AppText variant="label" color="linkText">
          {t('drawStages.indoors')}
        </AppText>
      </View>
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={() => dispatch(abandonDraw())}
      />
    </StateView>
  );
}

const styles = StyleSheet.create({
  stage: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
});
