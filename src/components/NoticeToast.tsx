import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { useServices } from '../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { useTheme } from '../hooks/useTheme';
import {
  noticeDismissed,
  selectLatestNotice,
  type Notice,
} from '../store/noticeSlice';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';

const VISIBLE_MS = 6000;

interface NoticeBarProps extends Pick<ViewProps, 'onLayout'> {
  text: string;
  undoActions: Notice['undoActions'];
}

const toastConfig = {
  notice: ({ isVisible, props }: ToastConfigParams<NoticeBarProps>) =>
    isVisible && <NoticeBar {...props} />,
};

/** Shows and announces the latest notice. It shortens the screen above it, and so covers no control. */
export function NoticeToast() {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const notice = useAppSelector(selectLatestNotice);
  const [barHeight, setBarHeight] = useState(insets.bottom);

  useEffect(() => {
    if (!notice) {
      return;
    }
    const { kind, undoActions } = notice;
    const props: NoticeBarProps = {
      text: t(`notices.${kind}`, { count: undoActions.length }),
      undoActions,
      onLayout: event => setBarHeight(event.nativeEvent.layout.height),
    };
    Toast.show({ props, onHide: () => dispatch(noticeDismissed(kind)) });
    screenReader.announceText(props.text);
  }, [dispatch, notice, screenReader, t]);

  return (
    <>
      {/* Screens already leave the bottom inset empty. */}
      {notice && <View style={{ height: barHeight - insets.bottom }} />}
      <Toast
        config={toastConfig}
        type="notice"
        position="bottom"
        bottomOffset={0}
        keyboardOffset={0}
        visibilityTime={VISIBLE_MS}
      />
    </>
  );
}

function NoticeBar({ text, undoActions, onLayout }: NoticeBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();

  function undoChanges() {
    undoActions.forEach(action => dispatch(action));
    Toast.hide();
  }

  return (
    <View
      onLayout={onLayout}
      style={[
        styles.bar,
        {
          backgroundColor: colors.accentBackground,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <AppText variant="label" style={styles.text}>
        {text}
      </AppText>
      {undoActions.length > 0 && (
        <Button
          variant="link"
          label={t('notices.undo')}
          onPress={undoChanges}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: spacing.xs,
  },
  text: { padding: spacing.lg },
});
