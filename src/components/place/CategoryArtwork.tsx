import { StyleSheet, View } from 'react-native';
import { parseCategory } from '../../domain/places/cuisine';
import { tints } from '../../theme/colors';
import { categoryArtwork } from '../../theme/illustrations';
import { GradientFill } from '../GradientFill';
import { Illustration } from '../Illustration';

interface CategoryArtworkProps {
  category: string;
  illustrationSize: number;
}

/** Fills its parent. It shows wherever a photo is missing, loading or failed. */
export function CategoryArtwork({
  category,
  illustrationSize,
}: CategoryArtworkProps) {
  const { illustration, tint } = categoryArtwork[parseCategory(category)];

  return (
    <View style={[StyleSheet.absoluteFill, styles.artwork]}>
      <GradientFill colors={tints[tint]} />
      <Illustration name={illustration} size={illustrationSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { alignItems: 'center', justifyContent: 'center' },
});
