import type { SpeedSample } from '@/engine/drive/types';
import type { Unsubscribe } from '@/utils/channel';

export type SpeedSource = {
  /** Delivers samples at about 1 Hz. `onUnavailable` is called, later, if this source has none to give. */
  watch(onSample: (sample: SpeedSample) => void, onUnavailable: () => void): Unsubscribe;
};

/** The text of the notification that Android shows while location runs in the background. */
export type TrackingNotice = { title: string; text: string };

export type SpeedFeeds = {
  /** The phone's location while the app is in front. */
  foreground: SpeedSource;
  /** Raw GPS, for when it is not. */
  background: SpeedSource;
  /** The speedometer of a car that the app is built into. */
  car: SpeedSource;
  /** Keeps the right to use `background` later. Taken when a drive starts, while the app may still be in front. */
  holdBackground(notice: TrackingNotice): Unsubscribe;
};
