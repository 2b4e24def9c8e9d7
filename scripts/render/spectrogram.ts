import { mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { scaleLinear, scaleLog } from 'd3-scale';
import sharp from 'sharp';

import { SAMPLE_RATE } from '@/constants/sounds';
import { worldSoundscape } from '@/engine/soundscapes';

import { driveSteps, type Step } from './drive-steps';
import { bandEnvelopes } from './measure/bands';
import type { Stereo } from './offline-context';
import { renderDrive } from './render-drive';

const OUT = join(__dirname, '../../docs/images/calm-and-hurried.png');
const SECONDS = 180;
const [WIDTH, HEIGHT, CHART, MARGIN] = [720, 300, 90, 56];
const BANDS = { lowHz: 120, highHz: 12_000, count: 150, size: 8192, hop: (SECONDS * SAMPLE_RATE) / WIDTH };

/** Each drive repeats one stretch of road: speeds in m/s at these seconds. */
const DRIVES = [
  { title: 'Forest, calm drive', times: [0, 35, 60, 90], speeds: [4, 22, 22, 4] },
  { title: 'Forest, hurried drive', times: [0, 12, 19, 25, 30], speeds: [4, 4, 22, 22, 4] },
];

const shade = scaleLinear<number[]>()
  .domain([-78, -62, -48, -34])
  .range([
    [8, 10, 30],
    [20, 90, 120],
    [60, 210, 190],
    [255, 250, 200],
  ])
  .clamp(true);

function spectrogram(audio: Stereo): Promise<Buffer> {
  const rows = bandEnvelopes(audio, BANDS).reverse();
  const pixels = rows.flatMap((row) => [...row].flatMap((amplitude) => shade(20 * Math.log10(amplitude))));
  return sharp(Uint8Array.from(pixels), { raw: { width: rows[0]!.length, height: rows.length, channels: 3 } })
    .png()
    .toBuffer();
}

async function panel({ title, times, speeds }: (typeof DRIVES)[number], index: number): Promise<string> {
  const speedAt = scaleLinear(times, speeds);
  const samples = Array.from({ length: SECONDS + 1 }, (_, second) => ({
    t: second * 1000,
    speedMps: speedAt(second % Math.max(...times)),
    accuracyM: null,
  }));
  const picture = await spectrogram(await renderDrive(worldSoundscape('forest', false), samples));

  const x = scaleLinear([0, SECONDS], [0, WIDTH]);
  const hzY = scaleLog([BANDS.lowHz, BANDS.highHz], [HEIGHT, 0]);
  const chartY = scaleLinear([0, 100], [HEIGHT + 10 + CHART, HEIGHT + 10]);
  const trace = (name: string, colour: string, value: (step: Step) => number) => {
    const steps = driveSteps(samples, false);
    const points = steps.map((step) => [x(step.atS), chartY(value(step))]);
    return `<polyline points="${points.join(' ')}" fill="none" stroke="${colour}" stroke-width="2"/>
      <text x="-6" y="${chartY(value(steps[0]!)) + 4}" text-anchor="end" fill="${colour}">${name}</text>`;
  };

  return `<g transform="translate(${MARGIN + index * (WIDTH + 1.5 * MARGIN)} 36)">
    <text y="-12" font-size="17">${title}</text>
    <image width="${WIDTH}" height="${HEIGHT}" preserveAspectRatio="none" href="data:image/png;base64,${picture.toString('base64')}"/>
    ${[0.2, 1, 5].map((kHz) => `<text x="-6" y="${hzY(kHz * 1000) + 4}" text-anchor="end">${kHz} kHz</text>`).join('')}
    <rect y="${chartY(100)}" width="${WIDTH}" height="${CHART}" fill="#F2F2F2"/>
    ${trace('km/h', '#717171', ({ speedMps }) => (speedMps ?? 0) * 3.6)}
    ${trace('calm', '#03A093', ({ conditions }) => conditions.calm)}
    ${[0, 1, 2, 3].map((minute) => `<text x="${x(minute * 60)}" y="${chartY(0) + 18}" text-anchor="middle">${minute} min</text>`).join('')}
  </g>`;
}

/** Draws the picture in docs/sound.md. */
async function draw() {
  const panels = await Promise.all(DRIVES.map(panel));
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${2 * WIDTH + 3 * MARGIN}" height="${HEIGHT + CHART + 76}"
    font-family="sans-serif" font-size="12">${panels.join('')}</svg>`;
  mkdirSync(dirname(OUT), { recursive: true });
  await sharp(Buffer.from(svg)).flatten({ background: 'white' }).png({ palette: true }).toFile(OUT);
}

void draw();
