import { SOUND_IDS, WORLDS } from '@/constants/sounds';
import { mixGains, worldGains } from '@/engine/sound/gains';
import type { LayerGains } from '@/engine/sound/types';

import { loudness, peak, sideCorrelation } from './measure/level';
import { decodedMegabytes } from './measure/memory';
import { repetition } from './measure/repetition';
import { renderLayers } from './steady';

const STEADY_S = 600;
const CALMS = [100, 88, 70, 30, 0];

async function figuresOf(gains: LayerGains) {
  const audio = await renderLayers(gains, STEADY_S);
  const { overall, worstBand } = repetition(audio);
  return {
    LUFS: +loudness(audio).toFixed(1),
    peak: +peak(audio).toFixed(2),
    'L/R correlation': +sideCorrelation(audio).toFixed(2),
    repetition: +overall.toFixed(2),
    'worst band': +worstBand.toFixed(2),
    'decoded MB': +(await decodedMegabytes(SOUND_IDS.filter((sound) => sound in gains))).toFixed(1),
  };
}

/** Prints the table in docs/sound.md: ten steady minutes at 30 m/s for each row. */
async function printFigures() {
  const rows: Record<string, unknown> = {};
  for (const world of WORLDS) {
    for (const calm of CALMS)
      rows[`${world} ${calm}`] = await figuresOf(worldGains(world, { calm, accel: 0 }));
  }
  const everything = SOUND_IDS.map((soundId) => ({ soundId, enabled: true, volume: 100 }));
  rows['all 15 at 100'] = await figuresOf(mixGains(everything, null));
  console.table(rows);
}

void printFigures();
