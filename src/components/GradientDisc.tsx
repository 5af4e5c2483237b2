import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, shadows, spacing } from '../theme/tokens';
import { GradientFill } from './GradientFill';

interface GradientDiscProps {
  diameter: number;
  children: ReactNode;
}

export function GradientDisc({ diameter, children }: GradientDiscProps) {
  return (
    <View style={[styles.disc, { width: diameter, height: diameter }]}>
      <GradientFill />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.pill,
    overflow: 'hidden',
    boxShadow: shadows.accent,
  },
});
