import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { WaveFile } from 'wavefile';

import { SAMPLE_RATE } from '@/constants/sounds';
import { worldSoundscape } from '@/engine/soundscapes';
import { driveSteps } from '@/scripts/render/drive-steps';
import { renderDrive } from '@/scripts/render/render-drive';

import { level } from './listening';

const BRAKE = [15, 15, 15, 15, 10, 10, 10, 10, 10];

const sample = (seconds, speedMps) => ({ t: seconds * 1000, speedMps, accuracyM: null });
const samplesOf = (speeds) => speeds.map((speed, second) => sample(second, speed));
const difference = (a, b) => a.map((channel, side) => channel.map((value, i) => value - b[side][i]));

describe('rendering a drive', () => {
  test('a harsh brake changes the weather, and the coach is heard only when it is on', async () => {
    const steady = await renderDrive(worldSoundscape('forest', false), samplesOf(BRAKE.map(() => 15)));
    const braked = await renderDrive(worldSoundscape('forest', false), samplesOf(BRAKE));
    const coached = await renderDrive(worldSoundscape('forest', true), samplesOf(BRAKE));
    for (const change of [difference(braked, steady), difference(coached, braked)]) {
      expect(level(change, 0, 4)).toBeLessThan(1e-5);
      expect(level(change, 4, 8)).toBeGreaterThan(0.01);
    }
  });

  test('through a gap in the samples the speed holds and a gust passes', () => {
    const steps = driveSteps([sample(0, 10), sample(1, 12), sample(30, 20), sample(31, 20)], false);
    expect(steps.find(({ atS }) => atS === 1).conditions.accel).toBe(2);
    expect(steps.find(({ atS }) => atS === 20)).toMatchObject({ speedMps: 12, conditions: { accel: 0 } });
  });

  test('one wild timestamp does not lengthen it', () => {
    const steps = driveSteps([sample(0, 10), sample(1, 10), sample(9e6, 10), sample(2, 10)], false);
    expect(steps.at(-1).atS).toBe(2);
  });

  test.each([
    [[10], /nothing to render/],
    [Array(3 * 3600).fill(10), /longer than 120 minutes/],
  ])('a drive that is too short or too long is refused (%#)', async (speeds, message) => {
    await expect(renderDrive(worldSoundscape('ocean', false), samplesOf(speeds))).rejects.toThrow(message);
  });
});

describe('npm run render', () => {
  const folder = mkdtempSync(join(tmpdir(), 'stillroad-render-'));
  const render = (...args) =>
    spawnSync(process.execPath, ['--import', 'tsx', 'scripts/render/index.ts', ...args], {
      cwd: join(__dirname, '../..'),
      env: { ...process.env, INIT_CWD: folder },
      encoding: 'utf8',
    });

  beforeAll(() => {
    const rows = BRAKE.map((speed, second) => `${second * 1000},${speed},`);
    writeFileSync(join(folder, 'drive.csv'), ['t_ms,speed_mps,accuracy_m', ...rows].join('\n'));
  });
  afterAll(() => rmSync(folder, { recursive: true }));

  test('writes a stereo WAV as long as the drive', () => {
    expect(render('ocean', 'drive.csv', 'ocean.wav')).toMatchObject({ status: 0 });
    const wav = new WaveFile(readFileSync(join(folder, 'ocean.wav')));
    expect(wav.fmt).toMatchObject({ numChannels: 2, sampleRate: SAMPLE_RATE, bitsPerSample: 16 });
    const audio = wav.getSamples();
    expect(audio[0]).toHaveLength(8 * SAMPLE_RATE);
    expect(level(audio, 1, 8) / 2 ** 15).toBeGreaterThan(0.02);
  });

  test.each([
    [['forest'], /^Usage/],
    [['desert', 'drive.csv', 'out.wav'], /no soundscape "desert"[^]*forest-coach/],
    [['forest-coach', 'missing.csv', 'out.wav'], /Cannot read missing.csv/],
    [['forest', 'drive.csv', 'nowhere/out.wav'], /folder is missing/],
    [['forest', 'drive.csv', 'drive.csv'], /must end in .wav/],
  ])('%j gets a message and no file', (args, message) => {
    const { status, stderr } = render(...args);
    expect(status).not.toBe(0);
    expect(stderr).toMatch(message);
    expect(existsSync(join(folder, 'out.wav'))).toBe(false);
  });
});
