import { StyleSheet, View } from 'react-native';
import { ProgressCircle } from 'react-native-progress/Circle';

import AppText from '@/components/AppText';
import { levelColor } from '@/constants/colors';
import { useTheme } from '@/context/theme';

export type GaugeProps = {
  label: string;
  /** 0 to 100. */
  value: number;
};

const SIZE = 124;
const THICKNESS = 10;

function Gauge({ label, value }: GaugeProps) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={value}
    >
      <ProgressCircle
        size={SIZE}
        thickness={THICKNESS}
        progress={value / 100}
        color={levelColor(value)}
        unfilledColor={colors.rule}
        borderWidth={0}
        strokeCap="round"
      />
      <View style={styles.middle}>
        <AppText size="score" weight="semibold" figures centered>
          {value}
        </AppText>
        <AppText size="small" color="muted" centered maxFontSizeMultiplier={1.1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { position: 'absolute', inset: THICKNESS + 6, justifyContent: 'center' },
  label: { marginTop: -4, marginBottom: 4 },
});

export default Gauge;
