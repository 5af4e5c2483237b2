import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTheme } from '../../hooks/useTheme';
import { selectSettings, settingsChanged } from '../../store/settingsSlice';
import { radii, spacing } from '../../theme/tokens';

/** Shows only the first time that it is mounted on this device. */
export function LockHint() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const dispatch = useAppDispatch();
  const { hasSeenLockHint } = useAppSelector(selectSettings);
  const [isVisible, setIsVisible] = useState(!hasSeenLockHint);

  useEffect(() => {
    if (!hasSeenLockHint) {
      dispatch(settingsChanged({ hasSeenLockHint: true }));
    }
  }, [dispatch, hasSeenLockHint]);

  return (
    isVisible && (
      <View style={[styles.hint, { backgroundColor: colors.surface }]}>
        <AppText variant={isCompact ? 'caption' : 'detail'} style={styles.text}>
          {t('navigate.lockHint')}
        </AppText>
        <IconButton
          icon="close"
          label={t('navigate.dismissHint')}
          color="textSecondary"
          fill="surface"
          onPress={() => setIsVisible(false)}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.md,
  },
  text: { flex: 1, paddingVertical: spacing.xs },
});
