import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import Tappable from '@/components/Tappable';
import { RED, TEAL, WHITE } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { GAP, RADIUS } from '@/constants/layout';
import { useTheme } from '@/context/theme';
import { feelAction } from '@/utils/haptics';

export type ActionButtonProps = {
  title?: string;
  /** What a screen reader says, when the title does not say it. */
  label?: string;
  icon?: IconName;
  variant?: 'primary' | 'outline' | 'danger';
  style?: StyleProp<ViewStyle>;
  onPress(): void;
};

function ActionButton({ title, label, icon, variant = 'primary', style, onPress }: ActionButtonProps) {
  const { colors } = useTheme();
  const color = { primary: TEAL.ink, outline: colors.text, danger: WHITE }[variant];

  function handlePress() {
    feelAction();
    onPress();
  }

  return (
    <Tappable aria-label={label} onPress={handlePress} style={[styles.button, styles[variant], style]}>
      {variant === 'primary' && (
        <LinearGradient
          colors={[TEAL.light, TEAL.deep]}
          start={[0, 0]}
          end={[1, 0]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {icon && <Icon name={icon} color={color} size={title ? 20 : 30} />}
      {title && (
        <AppText weight="bold" centered style={[styles.title, { color }]}>
          {title}
        </AppText>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.small,
    paddingHorizontal: GAP.large,
    paddingVertical: GAP.small,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  primary: { backgroundColor: TEAL.mid },
  outline: { borderWidth: 1, borderColor: TEAL.mid },
  danger: { backgroundColor: RED },
  title: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});

export default ActionButton;
