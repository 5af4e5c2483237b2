import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompact } from '../hooks/useIsCompact';
import { useTheme } from '../hooks/useTheme';
import type { IllustrationName } from '../theme/illustrations';
import { radii, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Illustration } from './Illustration';

interface StateViewProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** Shown below the message, for which the illustration shrinks. */
  preview?: ReactNode;
  /** The buttons that lead out of the state. */
  children?: ReactNode;
}

/** The layout of every empty, blocked, locked, offline and error state. */
export function StateView({
  illustration,
  title,
  message,
  preview,
  children,
}: StateViewProps) {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const size = isCompact || preview ? 96 : 176;

  return (
    <View style={styles.state}>
      <View style={styles.explanation}>
        <View
          style={[
            styles.circle,
            {
              width: size,
              height: size,
              backgroundColor: colors.accentBackground,
            },
          ]}
        >
          <Illustration name={illustration} size={size * 0.58} />
        </View>
        <AppText
          role="heading"
          variant="heading"
          isCentered
          style={!isCompact && styles.narrow}
        >
          {title}
        </AppText>
        <AppText
          color="textSecondary"
          isCentered
          style={!isCompact && styles.narrow}
        >
          {message}
        </AppText>
        {preview}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, gap: spacing.lg },
  explanation: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
  },
  circle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
  },
  narrow: { marginHorizontal: '8%' },
  actions: { gap: spacing.sm },
});
