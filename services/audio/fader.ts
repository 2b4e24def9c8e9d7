import type { Context, GraphNode } from './web-audio';

export type Fader = {
  node: GraphNode;
  /** Ramps to `target` from wherever the gain is now. Call it only while sound runs through the node. */
  moveTo(target: number, seconds: number): void;
  /** The gain at this moment. */
  value(): number;
};

/**
 * A gain whose ramps can be retargeted at any rate without a step.
 *
 * The native library starts a ramp where the last event ended, however long ago, so each ramp
 * is anchored at a current value that is worked out here.
 */
export function createFader(context: Context, initial: number): Fader {
  const node = context.createGain();
  node.gain.value = initial;
  let ramp = { from: initial, to: initial, start: -1, end: -1 };

  const valueAt = (time: number) =>
    time >= ramp.end
      ? ramp.to
      : ramp.from + ((ramp.to - ramp.from) * (time - ramp.start)) / (ramp.end - ramp.start);

  function moveTo(target: number, seconds: number) {
    const now = context.currentTime;
    const secondsLeft = Math.max(0, ramp.end - now);
    if (target === ramp.to && ramp.end <= now + seconds) return;
    const current = valueAt(now);

    // What the last ramp still owes keeps its deadline, or small corrections would put off a big change.
    const change = Math.abs(target - ramp.to);
    const newShare = change && change / (change + Math.abs(ramp.to - current));
    const duration = Math.min(seconds, newShare * seconds + (1 - newShare) * secondsLeft);

    // Until the clock moves nothing drains the native queue of 64 events, so replace the last ramp.
    if (now === ramp.start) node.gain.cancelScheduledValues(now);
    else node.gain.cancelAndHoldAtTime(now);
    node.gain.setValueAtTime(current, now);
    node.gain.linearRampToValueAtTime(target, now + duration);
    ramp = { from: current, to: target, start: now, end: now + duration };
  }

  return { node, moveTo, value: () => valueAt(context.currentTime) };
}
