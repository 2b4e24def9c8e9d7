import type { Param } from '@/services/audio/web-audio';

type Point = { time: number; value: number; isRamp: boolean };

/**
 * Collects a parameter's events, and applies cancellations to them as Web Audio defines.
 * node-web-audio-api cuts a ramp short correctly only once it has begun to render it.
 */
export function collectAutomation(param: AudioParam): Param & { commit(): void } {
  const points: Point[] = [];
  const countUpTo = (time: number) => points.findLastIndex((point) => point.time <= time) + 1;
  const add = (point: Point) => points.splice(countUpTo(point.time), 0, point);

  return {
    value: param.value,
    setValueAtTime: (value, time) => add({ time, value, isRamp: false }),
    linearRampToValueAtTime: (value, time) => add({ time, value, isRamp: true }),
    cancelScheduledValues: (time) => points.splice(points.findLastIndex((point) => point.time < time) + 1),
    cancelAndHoldAtTime(time) {
      const [to] = points.splice(countUpTo(time));
      const from = points.at(-1);
      if (!from || !to?.isRamp) return;
      const share = (time - from.time) / (to.time - from.time);
      add({ time, value: from.value + (to.value - from.value) * share, isRamp: true });
    },
    commit() {
      param.value = this.value;
      for (const { time, value, isRamp } of points) {
        if (isRamp) param.linearRampToValueAtTime(value, time);
        else param.setValueAtTime(value, time);
      }
    },
  };
}
