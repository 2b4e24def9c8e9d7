import type { CoachLine } from '@/constants/coach';
import type { Language } from '@/constants/languages';
import type { SoundId } from '@/constants/sounds';
import type { LayerGains } from '@/engine/sound/types';
import type { Subscribe } from '@/utils/channel';

export type CoachClip = { language: Language; line: CoachLine };

export type AudioFailure = SoundId | 'coach' | 'output';

/** Every call returns at once and may come in any order: the last one wins. */
export type AudioPlayer = {
  /** Decodes these sounds ahead of a tap, and frees any other that is not playing. Makes no sound. */
  preload(sounds: SoundId[]): void;
  /** Plays exactly these layers. From silence they fade in; otherwise they move there over `fadeS`. */
  play(layers: LayerGains, fadeS: number): void;
  /** Fades out the soundscape and the coach, then stops rendering. */
  pause(): void;
  /** Eases the master gain to the speed swell's target. */
  setSwell(gain: number): void;
  /** Lowers everything to 20% while another app speaks. */
  setDucked(ducked: boolean): void;
  /** Plays a clip at `volume` (0 to 100) in place of any other, also while the soundscape is paused. */
  speak(clip: CoachClip, volume: number): void;
  /** Cuts short a clip that is loading or playing. */
  hush(): void;
  /** Called about once a second while playing, to keep the loops drifting. */
  tick(): void;
  /** A sound or a clip could not be loaded, or the output itself will not start. */
  onLoadError: Subscribe<AudioFailure>;
};
