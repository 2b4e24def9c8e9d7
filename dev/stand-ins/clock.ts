import type { Clock } from '@/services/clock/types';
import { createChannel } from '@/utils/channel';

/** A clock that moves only when it is told to. */
export function createSteppedClock(startMs: number) {
  const ticks = createChannel();
  let nowMs = startMs;
  let uptimeMs = 0;

  const service: Clock = { now: () => nowMs, uptime: () => uptimeMs, onTick: ticks.subscribe };
  return {
    ...service,
    advance(ms: number) {
      nowMs += ms;
      uptimeMs += ms;
    },
    tick: () => ticks.emit(),
    /** Sets the time of day, as a user or the network may. */
    set: (ms: number) => void (nowMs = ms),
    ticking: () => ticks.listenerCount() > 0,
  };
}
