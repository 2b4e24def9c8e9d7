import type { Bus } from './bus';
import type { Output } from './output';
import type { Track } from './track';
import type { CoachClip } from './types';
import type { Decoded } from './web-audio';

/** At this gain the loudest clip and the loudest dipped soundscape together stay under full scale. */
const FULL_VOLUME_GAIN = 0.75;
const DIP_GAIN = 0.5;
const DIP_S = 0.25;
const RECOVER_S = 1.2;
const HUSH_S = 0.04;

type Options = {
  output: Output;
  bus: Bus;
  /** The gain that lowers the soundscape under the voice. */
  dip: Bus;
  loadClip(clip: CoachClip): Promise<Decoded>;
  onError(): void;
};

/** Plays one clip at a time, once the soundscape has made room for it. */
export function createCoach({ output, bus, dip, loadClip, onError }: Options) {
  let current: { track?: Track } | null = null;

  function hush() {
    const track = current?.track;
    current = null;
    track?.fadeOut(HUSH_S);
    dip.moveTo(1, RECOVER_S);
  }

  async function speak(clip: CoachClip, volume: number) {
    hush();
    if (volume <= 0) return;
    const line: { track?: Track } = {};
    current = line;
    try {
      const buffer = await loadClip(clip);
      if (current !== line) return;
      const gain = (volume / 100) * FULL_VOLUME_GAIN;
      line.track = output.addTrack({ buffer, bus, gain, onGone: () => current === line && hush() });
      const { context, source, level } = line.track;
      dip.moveTo(DIP_GAIN, DIP_S);
      source.connect(level.node);
      source.start(context.currentTime + DIP_S);
    } catch {
      if (current === line) onError();
    }
  }

  return { speak, hush };
}
