import { CROSSFADE_S } from '@/constants/sounds';
import type { SpeedSample } from '@/engine/drive/types';
import { worldGains } from '@/engine/sound/gains';
import { swellTarget } from '@/engine/sound/swell';
import type { Soundscape } from '@/engine/soundscapes';

import { driveSteps } from './drive-steps';
import type { Stereo } from './offline-context';
import { perform } from './perform';

/** The whole render is held in memory. */
const LONGEST_MINUTES = 120;

/** What a driver would hear, from the first sample to the last one kept. The coach speaks English. */
export async function renderDrive(
  { world, coachEnabled }: Soundscape,
  samples: SpeedSample[],
): Promise<Stereo> {
  const steps = driveSteps(samples, coachEnabled);
  const seconds = steps.at(-1)?.atS ?? 0;
  if (seconds <= 0)
    throw new Error('The drive has no usable sample after its start, so there is nothing to render.');
  if (seconds > LONGEST_MINUTES * 60) {
    throw new Error(
      `The drive is longer than ${LONGEST_MINUTES} minutes. Split the file and render each part.`,
    );
  }

  return perform(seconds, async (player, until) => {
    for (const { atS, conditions, speedMps, line } of steps) {
      await until(atS);
      player.setSwell(swellTarget(speedMps));
      player.play(worldGains(world, conditions), CROSSFADE_S);
      if (line) player.speak({ language: 'en', line }, 100);
    }
  });
}
