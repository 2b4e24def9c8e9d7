import type { Subscribe } from '@/utils/channel';

export type Clock = {
  /** Milliseconds since the epoch. The user or the network can change it. */
  now(): number;
  /** Milliseconds on a clock that nobody can set, and that runs on while the device sleeps. */
  uptime(): number;
  /** 1 Hz, also in the background, and only while someone listens. */
  onTick: Subscribe;
};
