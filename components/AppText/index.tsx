import { Platform, StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { LATIN, type Weight } from '@/config/fonts';
import type { Palette } from '@/constants/colors';
import { useTheme } from '@/context/theme';

import { TYPE_SCALE } from './constants';

export type AppTextProps = TextProps & {
  size?: keyof typeof TYPE_SCALE;
  weight?: Weight;
  color?: keyof Palette;
  centered?: boolean;
  /** Digits only. They all get one width, so that a changing number stands still. */
  figures?: boolean;
  /** Text that the user typed. It runs in its own direction, whatever the app's language. */
  verbatim?: boolean;
};

/** A browser scales only text that is sized in rem. */
function metrics(size: number, maxScale: number, lineHeight: number): TextStyle {
  if (Platform.OS !== 'web') return { fontSize: size, lineHeight: size * lineHeight };
  const web: object = {
    fontSize: `min(${size / 16}rem, ${size * maxScale}px)`,
    lineHeight: `${lineHeight}em`,
  };
  return web;
}

function AppText({
  size = 'body',
  weight = 'regular',
  color = 'text',
  maxFontSizeMultiplier,
  centered,
  figures,
  verbatim,
  style,
  ...rest
}: AppTextProps) {
  const { colors, typeface, direction } = useTheme();
  const face = figures ? LATIN : typeface;
  const maxScale = maxFontSizeMultiplier ?? TYPE_SCALE[size].maxScale;
  // A mirrored phone swaps left and right by itself.
  const start = Platform.OS === 'web' && direction === 'rtl' ? 'right' : 'left';

  return (
    <Text
      {...rest}
      maxFontSizeMultiplier={maxScale}
      style={[
        styles.text,
        metrics(TYPE_SCALE[size].size, maxScale, face.lineHeight),
        face[weight],
        { color: colors[color], textAlign: centered ? 'center' : start },
        !verbatim && { writingDirection: direction },
        figures && styles.figures,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Lets a browser break a word that is longer than its row, as a phone does.
  text: { minWidth: 0 },
  figures: { fontVariant: ['tabular-nums'] },
});

export default AppText;
