import Slider from '@react-native-community/slider';
import type { KeyboardEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { TEAL } from '@/constants/colors';
import { MIN_TARGET } from '@/constants/layout';
import { useTheme } from '@/context/theme';
import { clamp } from '@/utils/numbers';

export type VolumeSliderProps = {
  label: string;
  /** 0 to 100. */
  value: number;
  /** Drawn in grey, but still movable. */
  dimmed?: boolean;
  onChange(value: number): void;
  /** The thumb was let go, or a key has moved it. */
  onRelease?(value: number): void;
};

function VolumeSlider({ label, value, dimmed, onChange, onRelease }: VolumeSliderProps) {
  const { colors, direction } = useTheme();
  const tint = dimmed ? colors.off : TEAL.deep;

  function handleKeyDown(event: KeyboardEvent) {
    const right = direction === 'rtl' ? -1 : 1;
    const steps: Record<string, number> = {
      ArrowRight: right,
      ArrowLeft: -right,
      ArrowUp: 1,
      ArrowDown: -1,
      PageUp: 10,
      PageDown: -10,
      Home: -100,
      End: 100,
    };
    const step = steps[event.key];
    if (step === undefined) return;
    event.preventDefault();
    const next = clamp(value + step, 0, 100);
    onChange(next);
    onRelease?.(next);
  }

  // In a browser the library's slider has no value or keyboard of its own, and reads the pointer left to right.
  const web = Platform.OS === 'web' && {
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': value,
    tabIndex: 0 as const,
    onKeyDown: handleKeyDown,
    inverted: direction === 'rtl',
  };

  return (
    <Slider
      {...web}
      accessibilityLabel={label}
      value={value}
      minimumValue={0}
      maximumValue={100}
      step={1}
      tapToSeek
      minimumTrackTintColor={tint}
      maximumTrackTintColor={colors.rule}
      thumbTintColor={tint}
      onValueChange={onChange}
      onSlidingComplete={onRelease}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TARGET },
});

export default VolumeSlider;
