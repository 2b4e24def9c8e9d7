import { PRAISE_LINES } from '@/constants/coach';
import { LANGUAGES } from '@/constants/languages';
import { decodeClip } from '@/scripts/render/files';
import { loudness, peak } from '@/scripts/render/measure/level';
import type { Stereo } from '@/scripts/render/offline-context';

const LINES = ['brake', 'low_calm', ...PRAISE_LINES] as const;
const CLIPS = LANGUAGES.flatMap((language) => LINES.map((line) => ({ language, line })));

const isAudible = (sample: number) => Math.abs(sample) > 0.005;
const onOneSide = (samples: Float32Array): Stereo => [samples, new Float32Array(samples.length)];

describe.each(CLIPS)('$language/$line', (clip) => {
  test('decodes to a short mono line', async () => {
    const { numberOfChannels, duration } = await decodeClip(clip);
    expect(numberOfChannels).toBe(1);
    expect(duration).toBeGreaterThan(1);
    expect(duration).toBeLessThan(4);
  });

  test('is trimmed close to the speech at both ends, without cutting into it', async () => {
    const buffer = await decodeClip(clip);
    const samples = buffer.getChannelData(0);
    const silences = [samples.findIndex(isAudible), samples.length - 1 - samples.findLastIndex(isAudible)];
    for (const silence of silences) {
      expect(silence / buffer.sampleRate).toBeGreaterThan(0.01);
      expect(silence / buffer.sampleRate).toBeLessThan(0.15);
    }
  });

  test('is at −19 LUFS with peaks under −3 dB', async () => {
    const audio = onOneSide((await decodeClip(clip)).getChannelData(0));
    expect(Math.abs(loudness(audio) + 19)).toBeLessThanOrEqual(0.5);
    expect(20 * Math.log10(peak(audio))).toBeLessThanOrEqual(-3);
  });
});

test('the index gives each language and line its own file', () => {
  for (const { language, line } of CLIPS) {
    jest.doMock(`@/assets/voice/${language}/${line}.mp3`, () => `${language}/${line}`);
  }
  const { VOICE_CLIPS } = jest.requireActual('@/assets/voice');
  expect(CLIPS).toHaveLength(45);
  for (const { language, line } of CLIPS) expect(VOICE_CLIPS[language][line]).toBe(`${language}/${line}`);
});
