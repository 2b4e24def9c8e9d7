import { SAMPLE_RATE, SOUND_IDS, WORLDS } from '@/constants/sounds';
import { mixGains, worldGains } from '@/engine/sound/gains';
import { decodeSound } from '@/scripts/render/files';
import { peak, sideCorrelation } from '@/scripts/render/measure/level';
import { decodedMegabytes } from '@/scripts/render/measure/memory';
import { repetition } from '@/scripts/render/measure/repetition';
import { renderLayers, renderWorld } from '@/scripts/render/steady';
import { LOOPS } from '@/services/audio/loops';
import { VOICINGS } from '@/services/audio/voicing';

import { bufferOf, layersOf, level, OUTPUTS, range } from './listening';

/** What an MP3 encoder and decoder put before the sound. */
const PADDING = 1105;

/** The largest departure of a sample from the line through its neighbours, which is what a click is. */
function sharpestKink(samples) {
  let sharpest = 0;
  for (let i = 2; i < samples.length; i++) {
    const kink = (samples[i] - 2 * samples[i - 1] + samples[i - 2]) ** 2;
    if (kink > sharpest) sharpest = kink;
  }
  return Math.sqrt(sharpest);
}

/** When each silence of 40 ms or more begins. */
const silences = (audio, seconds) =>
  range(1, seconds - 0.1, 0.02).filter(
    (t) => level(audio, t, t + 0.04) === 0 && level(audio, t - 0.02, t) > 0,
  );

describe.each(OUTPUTS)('seams on %s', (_, createRecorder) => {
  // Noise would hide a click, so a pure tone is laid out as the files are.
  test.each([0, PADDING])('a tone passes each seam unbroken with %p samples of padding', async (padding) => {
    for (const sound of ['waterfall', 'crickets', 'streams', 'rain']) {
      const { startS, loopS } = LOOPS[sound];
      const turn = (2 * Math.PI * Math.round(200 * loopS)) / Math.round(loopS * SAMPLE_RATE);
      const { sin } = Math;
      const tone = new Float32Array(padding + Math.round((loopS + 2 * startS) * SAMPLE_RATE))
        .map((_, i) => sin(turn * (i - padding)))
        .fill(0, 0, padding);
      const seconds = 1.2 * loopS + 1;
      const options = { recorder: createRecorder(seconds), loadSound: async () => bufferOf(tone) };
      const [left] = await renderLayers({ [sound]: 1 }, seconds, options);
      expect(peak([left])).toBeGreaterThan(0.4);
      expect(sharpestKink(left.subarray(SAMPLE_RATE))).toBeLessThan(3 * turn ** 2);
    }
  });
});

describe.each(SOUND_IDS)('%s', (sound) => {
  test('sounds the same at both ends of its loop, whether or not the decoder trims the padding', async () => {
    const samples = (await decodeSound(sound)).getChannelData(0).slice();
    const { startS, loopS } = LOOPS[sound];
    for (const shift of [-PADDING, 0, PADDING]) {
      const [start, end] = [startS, startS + loopS].map((time) => {
        const at = Math.round(time * SAMPLE_RATE) + shift;
        return samples.subarray(at - 800, at + 800);
      });
      expect(sideCorrelation([start, end])).toBeGreaterThan(0.9);
    }
  });

  test('alone at volume 100 is heard within 200 ms and never clips', async () => {
    const gains = mixGains(layersOf({ [sound]: 100 }), null);
    expect(peak(await renderLayers(gains, LOOPS[sound].loopS))).toBeLessThan(1);
    for (const seed of range(1, 10, 1)) {
      expect(peak(await renderLayers(gains, 0.2, { seed }))).toBeGreaterThan(0.001);
    }
  });
});

test.each(SOUND_IDS.filter((sound) => VOICINGS[sound].kind === 'phrases'))(
  '%s waits at irregular times, and only between phrases',
  async (sound) => {
    const audio = await renderLayers({ [sound]: 1 }, 240);
    const waits = silences(audio, 240);
    const spacings = new Set(waits.slice(1).map((time, i) => (time - waits[i]).toFixed(1)));
    expect(spacings.size).toBeGreaterThan(LOOPS[sound].rests.length);
    const loudestCut = Math.max(...waits.map((time) => level(audio, time - 0.25, time)));
    expect(loudestCut).toBeLessThan(0.25 * level(audio, 0, 240));
  },
);

describe('repetition', () => {
  test('a plain loop measures near 1', async () => {
    const loop = (await decodeSound('gentle_waves')).getChannelData(0).slice(0, 15 * SAMPLE_RATE);
    const plain = new Float32Array(4 * loop.length).map((_, i) => loop[i % loop.length]);
    expect(repetition([plain, plain]).overall).toBeGreaterThan(0.9);
  });

  // The waves make this the world that repeats most. `scripts/render/figures.ts` measures all three.
  test('ten steady minutes of the ocean measure 0.3 or less', async () => {
    expect(repetition(await renderWorld('ocean', 100, 600)).overall).toBeLessThanOrEqual(0.3);
  });
});

test('decoded, all 15 sounds take 75 MB at most, and a world 40', async () => {
  expect(await decodedMegabytes(SOUND_IDS)).toBeLessThanOrEqual(75);
  for (const world of WORLDS) {
    expect(await decodedMegabytes(Object.keys(worldGains(world, { calm: 0, accel: 0 })))).toBeLessThanOrEqual(
      40,
    );
  }
});
