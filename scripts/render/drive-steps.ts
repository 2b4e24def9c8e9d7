import type { CoachLine } from '@/constants/coach';
import { advise, QUIET_COACH } from '@/engine/coach/cues';
import { conditionsOf, feedSample, passTime, startDrive, type Drive } from '@/engine/drive/drive';
import type { SpeedSample } from '@/engine/drive/types';
import type { Conditions } from '@/engine/sound/types';

const TICK_MS = 1000;

/** What the sound follows at one moment of a drive. */
export type Step = { atS: number; conditions: Conditions; speedMps: number | null; line?: CoachLine };

const stepOf = (drive: Drive, line?: CoachLine): Step => ({
  atS: drive.elapsedMs / 1000,
  conditions: conditionsOf(drive),
  speedMps: drive.last?.speedMps ?? null,
  line,
});

/** Runs samples through the drive engine and the coach, until they run out or the drive ends by itself. */
export function driveSteps(samples: SpeedSample[], coachEnabled: boolean): Step[] {
  let drive = startDrive(samples[0]?.t ?? 0);
  let coach = QUIET_COACH;
  const steps = [stepOf(drive)];

  for (const sample of samples) {
    const next = feedSample(drive, sample, 'normal');
    if (next.endMs !== null) break;
    // The app's clock ticks on through a gap in the samples, which lets a gust pass.
    for (let tickMs = drive.elapsedMs + TICK_MS; tickMs < next.elapsedMs; tickMs += TICK_MS) {
      steps.push(stepOf(passTime(drive, tickMs)));
    }
    const advised = advise(coach, drive, next, coachEnabled);
    steps.push(stepOf(next, advised.cue === coach.cue ? undefined : advised.cue?.line));
    [drive, coach] = [next, advised];
  }
  return steps;
}
