import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme/tokens';
import { CategoryArtwork } from './CategoryArtwork';

interface ThumbnailProps {
  category: string;
  size: number;
  /** A photo that covers the category's artwork. */
  children?: ReactNode;
}

export function Thumbnail({ category, size, children }: ThumbnailProps) {
  return (
    <View style={[styles.thumbnail, { width: size, height: size }]}>
      <CategoryArtwork category={category} illustrationSize={size * 0.64} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radii.sm, overflow: 'hidden' },
});
