import { weakMapMemoize } from '@reduxjs/toolkit';
import { Platform, StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { LATIN, type Weight } from '@/config/fonts';
import type { Palette } from '@/constants/colors';
import { useTheme, type Theme } from '@/context/theme';

import { TYPE_SCALE } from './constants';

type Size = keyof typeof TYPE_SCALE;

export type AppTextProps = TextProps & {
  size?: Size;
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

/** Each look is registered once. A browser compiles any other style again on every render, which slows a list. */
const lookOf = weakMapMemoize(
  (
    theme: Theme,
    size: Size,
    weight: Weight,
    color: keyof Palette,
    maxScale: number,
    centered?: boolean,
    figures?: boolean,
    verbatim?: boolean,
  ) => {
    const face = figures ? LATIN : theme.typeface;
    // A mirrored phone swaps left and right by itself.
    const start = Platform.OS === 'web' && theme.direction === 'rtl' ? 'right' : 'left';
    const look: TextStyle = {
      ...metrics(TYPE_SCALE[size].size, maxScale, face.lineHeight),
      ...face[weight],
      ...(figures && { fontVariant: ['tabular-nums'] }),
      ...(!verbatim && { writingDirection: theme.direction }),
      color: theme.colors[color],
      textAlign: centered ? 'center' : start,
      // Lets a browser break a word that is longer than its row, as a phone does.
      minWidth: 0,
    };
    return StyleSheet.create({ look }).look;
  },
);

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
  const maxScale = maxFontSizeMultiplier ?? TYPE_SCALE[size].maxScale;
  const look = lookOf(useTheme(), size, weight, color, maxScale, centered, figures, verbatim);
  return <Text {...rest} maxFontSizeMultiplier={maxScale} style={[look, style]} />;
}

export default AppText;
