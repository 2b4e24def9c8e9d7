import type { Subscribe } from '@/utils/channel';

/**
 * - `duck`: another app speaks over us, as a navigation prompt does.
 * - `interrupt`: we must be silent for a while, as in a call.
 * - `regain`: a duck or an interruption is over.
 * - `loss`: another app has taken the audio for good.
 * - `outputLost`: the headphones or the Bluetooth link went away.
 */
export type FocusChange = 'duck' | 'interrupt' | 'regain' | 'loss' | 'outputLost';

export type AudioFocus = {
  /** Resolves to whether we may make sound. Never rejects. */
  request(): Promise<boolean>;
  release(): void;
  onChange: Subscribe<FocusChange>;
};
