import { Image } from 'react-native';
import { illustrations, type IllustrationName } from '../theme/illustrations';

interface IllustrationProps {
  name: IllustrationName;
  size: number;
}

export function Illustration({ name, size }: IllustrationProps) {
  return (
    <Image
      aria-hidden
      source={illustrations[name]}
      fadeDuration={0}
      style={{ width: size, height: size }}
    />
  );
}
