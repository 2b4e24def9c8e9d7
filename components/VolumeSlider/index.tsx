import Slider from '@react-native-community/slider';
import { useLayoutEffect, useRef, useState, type KeyboardEvent } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import { TEAL } from '@/constants/colors';
import { GAP, MIN_TARGET } from '@/constants/layout';
import { useTheme } from '@/context/theme';
import { clamp } from '@/utils/numbers';

export type VolumeSliderProps = {
  title: string;
  /** What a screen reader says, when the title is not enough. */
  label?: string;
  /** 0 to 100. */
  value: number;
  /** Drawn in grey, but still movable. */
  dimmed?: boolean;
  onChange(value: number): void;
  /** The thumb was let go, or a key has moved it. */
  onRelease?(): void;
};

/** Stops a browser from laying out the whole page each time that the thumb moves. */
const ISOLATED: { outside?: object; inside?: object } =
  Platform.OS === 'web' ? { outside: { display: 'block' }, inside: { contain: 'size layout' } } : {};

function VolumeSlider({ title, label = title, value, dimmed, onChange, onRelease }: VolumeSliderProps) {
  const { colors, direction } = useTheme();
  const tint = dimmed ? colors.off : TEAL.deep;

  // While it is held the thumb is the finger's. Feeding it values that arrive late would pull it back.
  const [heldAt, setHeldAt] = useState<number | null>(null);

  // Keys can come faster than `value` does, and each must step on from the last.
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  }, [value]);

  function handleRelease() {
    setHeldAt(null);
    onRelease?.();
  }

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
    latest.current = clamp(latest.current + step, 0, 100);
    onChange(latest.current);
    onRelease?.();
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
    <View>
      <View style={styles.heading}>
        <AppText weight="medium" style={styles.title}>
          {title}
        </AppText>
        <AppText size="small" color="muted" figures>
          {value}
        </AppText>
      </View>
      <View style={ISOLATED.outside}>
        <Slider
          {...web}
          accessibilityLabel={label}
          value={heldAt ?? value}
          minimumValue={0}
          maximumValue={100}
          step={1}
          tapToSeek
          minimumTrackTintColor={tint}
          maximumTrackTintColor={colors.rule}
          thumbTintColor={tint}
          onValueChange={onChange}
          onSlidingStart={() => setHeldAt(value)}
          onSlidingComplete={handleRelease}
          style={[styles.slider, ISOLATED.inside]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: GAP.small, marginBottom: -4 },
  title: { flex: 1 },
  slider: { height: MIN_TARGET },
});

export default VolumeSlider;
