import { feedSample, passTime, startDrive } from '@/engine/drive/drive';
import { sourceOf } from '@/engine/drive/samples';
import { closeTrip, tripSoFar } from '@/engine/drive/trip';
import type { SpeedSample, Trip } from '@/engine/drive/types';
import { DEFAULT_SOUNDSCAPE } from '@/engine/soundscapes';

/** Scores a recorded drive from its first sample to its latest time, unless it ends by itself first. */
export function replayTrip(samples: SpeedSample[], id: string): Trip {
  const driven = samples.reduce(
    (drive, sample) => feedSample(drive, sample, 'normal'),
    startDrive(samples[0]?.t ?? 0),
  );
  // No later row can vouch for a last one that follows a gap, so it vouches for itself.
  const last = samples.at(-1);
  const drive = last ? feedSample(driven, last, 'normal') : driven;
  const stopped = passTime(drive, Math.max(drive.elapsedMs, (last?.t ?? 0) - drive.timeline.originMs));
  const source = drive.last ? sourceOf(drive.last) : 'phone_gps';
  return closeTrip(tripSoFar(stopped, { id, source, soundscapeRef: DEFAULT_SOUNDSCAPE.id }));
}
