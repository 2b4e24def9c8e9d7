import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import Artwork from '@/components/Artwork';
import { CROSSFADE_S, type Weather, type World } from '@/constants/sounds';

export type WeatherSceneProps = { world: World; weather: Weather; style?: StyleProp<ViewStyle> };

const FADE_IN = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: CROSSFADE_S * 1000,
  animationTimingFunction: 'ease-out',
} as const;

/** A world's picture. A new weather fades in over the ones before it, in step with the sound. */
function WeatherScene({ world, weather, style }: WeatherSceneProps) {
  const { t } = useTranslation();
  const reducedMotion = useReducedMotion();
  const [stack, setStack] = useState([{ weather, turn: 0 }]);

  const top = stack.at(-1);
  if (top && top.weather !== weather) setStack([...stack.slice(-2), { weather, turn: top.turn + 1 }]);

  return (
    <View
      accessible
      role="img"
      aria-label={`${t(`worlds.${world}.name`)}, ${t(`weather.${weather}.name`)}`}
      style={style}
    >
      {stack.map((picture) => (
        <Animated.View
          key={picture.turn}
          style={[StyleSheet.absoluteFill, picture.turn > 0 && !reducedMotion && FADE_IN]}
        >
          <Artwork world={world} weather={picture.weather} style={StyleSheet.absoluteFill} />
        </Animated.View>
      ))}
    </View>
  );
}

export default WeatherScene;
