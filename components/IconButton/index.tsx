import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import Icon from '@/components/Icon';
import Tappable from '@/components/Tappable';
import type { IconName } from '@/constants/icons';

export type IconButtonProps = {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  color?: string;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
};

function IconButton({ icon, label, color, style, onPress }: IconButtonProps) {
  return (
    <Tappable aria-label={label} onPress={onPress} style={[styles.button, style]}>
      <Icon name={icon} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});

export default IconButton;
