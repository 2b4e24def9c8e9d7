import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import Tappable from '@/components/Tappable';
import { WHITE } from '@/constants/colors';
import { useTheme } from '@/context/theme';
import { feelChoice } from '@/utils/haptics';

export type OnOffSwitchProps = { label: string; value: boolean; onChange(value: boolean): void };

const KNOB_TRAVEL = 18;

function OnOffSwitch({ label, value, onChange }: OnOffSwitchProps) {
  const { colors, direction } = useTheme();
  const offset = value ? KNOB_TRAVEL * (direction === 'rtl' ? -1 : 1) : 0;
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(offset, { duration: 160 }) }],
  }));

  function handlePress() {
    feelChoice();
    onChange(!value);
  }

  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={handlePress}
      style={styles.target}
    >
      <View style={[styles.track, { backgroundColor: value ? colors.text : colors.off }]}>
        <Animated.View style={[styles.knob, { backgroundColor: value ? colors.page : WHITE }, slide]} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center' },
  track: { width: 42, height: 24, borderRadius: 12, padding: 2 },
  knob: { width: 20, height: 20, borderRadius: 10 },
});

export default OnOffSwitch;
