import type { Subscribe } from '@/utils/channel';

export type UnlockListener = {
  /** The system is watched only while someone listens. */
  onUnlock: Subscribe;
};
