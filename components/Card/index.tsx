import { StyleSheet, View, type ViewProps } from 'react-native';

import { GAP, RADIUS } from '@/constants/layout';
import { useTheme } from '@/context/theme';

export type CardProps = ViewProps & {
  /** The content runs to the border, as a picture or a list of rows does. */
  flush?: boolean;
};

function Card({ flush, style, ...rest }: CardProps) {
  const { colors } = useTheme();
  return (
    <View {...rest} style={[styles.card, !flush && styles.padded, { borderColor: colors.border }, style]} />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  padded: { padding: GAP.medium, gap: GAP.small },
});

export default Card;
