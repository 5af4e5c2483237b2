import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { useServices } from '../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { useTheme } from '../hooks/useTheme';
import { selectLatestNotice, type Notice } from '../store/noticeSlice';
import { visitRestored } from '../store/visits/visitsSlice';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';

const VISIBLE_MS = 6000;
const TAB_BAR_CLEARANCE = 68;

const toastConfig = {
  notice: ({ isVisible, props }: ToastConfigParams<Notice>) =>
    isVisible && <NoticeCard notice={props} />,
};

/** Shows and announces each notice that the store raises. */
export function NoticeToast() {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const insets = useSafeAreaInsets();
  const notice = useAppSelector(selectLatestNotice);

  useEffect(() => {
    if (notice) {
      Toast.show({ type: 'notice', props: notice });
      screenReader.announceText(t(`notices.${notice.kind}`));
    }
  }, [notice, screenReader, t]);

  return (
    <Toast
      config={toastConfig}
      type="notice"
      position="bottom"
      bottomOffset={insets.bottom + TAB_BAR_CLEARANCE}
      visibilityTime={VISIBLE_MS}
    />
  );
}

function NoticeCard({ notice }: { notice: Notice }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();

  return (
    <Card style={[styles.card, { borderColor: colors.border }]}>
      <AppText variant="label">{t(`notices.${notice.kind}`)}</AppText>
      {notice.kind === 'visitDeleted' && (
        <Button
          variant="link"
          label={t('notices.undo')}
          onPress={() => {
            dispatch(visitRestored(notice.visitId));
            Toast.hide();
          }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 56,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: spacing.lg,
    borderWidth: 1,
  },
});
