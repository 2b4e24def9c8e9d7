import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { ICON_SIZE } from '@/constants/layout';
import { useTheme } from '@/context/theme';

export type IconProps = { name: IconName; size?: number; color?: string };

const POINTS_ALONG_TEXT: IconName[] = ['arrow-left', 'chevron-right'];

function Icon({ name, size = ICON_SIZE, color }: IconProps) {
  const { colors, direction } = useTheme();
  const mirrored = direction === 'rtl' && POINTS_ALONG_TEXT.includes(name);
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors.text}
      style={mirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});

export default Icon;
