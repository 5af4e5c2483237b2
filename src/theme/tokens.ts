import type { TextStyle, ViewStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { sm: 12, md: 16, lg: 20, pill: 999 };

export const MIN_TOUCH_SIZE = 44;

/** A row with a leading picture, text and a trailing icon. */
export const listRowStyle: ViewStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.md,
  paddingVertical: spacing.sm,
};

export const shadows = {
  card: '0 8px 24px rgba(0, 0, 0, 0.1)',
  accent: '0 16px 40px rgba(40, 100, 240, 0.35)',
};

export const typography = {
  display: {
    fontSize: 60,
    lineHeight: 68,
    fontWeight: '700',
    letterSpacing: -1.5,
  },
  title: {
    fontSize: 28,
    lineHeight: 34,
    fontWeight: '700',
    letterSpacing: -0.5,
  },
  heading: {
    fontSize: 22,
    lineHeight: 28,
    fontWeight: '700',
    letterSpacing: -0.3,
  },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 19 },
  caption: { fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;
