import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsCompact } from '../hooks/useIsCompact';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';

interface ScreenProps {
  /** The edges that no header or tab bar covers, and that therefore need an inset. */
  edges: ('top' | 'bottom')[];
  title?: string;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A scrolling page with gutters, whose content is at least as tall as the page. */
export function Screen({
  edges,
  title,
  footer,
  scrollRef,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const gap = useIsCompact() ? spacing.sm : spacing.lg;
  const topInset = edges.includes('top') ? insets.top : 0;
  const bottomInset = edges.includes('bottom') ? insets.bottom : 0;

  return (
    <View style={[styles.screen, { paddingTop: topInset }]}>
      <ScrollView
        ref={scrollRef}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          {
            gap,
            paddingBottom: footer ? spacing.sm : spacing.lg + bottomInset,
          },
        ]}
      >
        {title !== undefined && (
          <AppText role="heading" variant="title">
            {title}
          </AppText>
        )}
        {children}
      </ScrollView>
      {footer && (
        <View style={[styles.footer, { marginBottom: bottomInset }]}>
          {footer}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
