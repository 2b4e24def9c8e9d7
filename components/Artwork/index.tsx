import { Image, type ImageStyle } from 'expo-image';
import type { StyleProp } from 'react-native';

import { WORLD_ARTWORK } from '@/assets/images';
import type { Weather, World } from '@/constants/sounds';

export type ArtworkProps = {
  world: World;
  weather?: Weather;
  style?: StyleProp<ImageStyle>;
};

function Artwork({ world, weather = 'clear', style }: ArtworkProps) {
  return (
    <Image
      aria-hidden
      accessibilityLabel=""
      source={WORLD_ARTWORK[world][weather]}
      contentFit="cover"
      style={style}
    />
  );
}

export default Artwork;
