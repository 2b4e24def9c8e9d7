import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { WEATHERS, WORLDS } from '@/constants/sounds';

import { MARK } from './brand';
import { drawWorld } from './worlds';

const OUTPUT = path.resolve(__dirname, '../../assets/images');
const CAR_TILE_PX = 512;
const SCENE_BUDGET_BYTES = 90_000;

const raster = (svg: string) => sharp(Buffer.from(svg));

async function save(name: string, image: Sharp) {
  const file = path.join(OUTPUT, name);
  await mkdir(path.dirname(file), { recursive: true });
  const { size } = await image.toFile(file);
  console.log(`${name.padEnd(32)}${(size / 1000).toFixed(1).padStart(6)} KB`);
}

/** The best WebP of a scene that fits the budget. */
async function withinBudget(scene: Sharp) {
  for (let quality = 92; quality >= 60; quality -= 2) {
    const webp = scene.clone().webp({ quality, effort: 6, smartSubsample: true });
    if ((await webp.toBuffer()).length <= SCENE_BUDGET_BYTES) return webp;
  }
  throw new Error(`A scene has too much detail to fit ${SCENE_BUDGET_BYTES} bytes.`);
}

async function main() {
  for (const world of WORLDS) {
    for (const weather of WEATHERS) {
      const scene = sharp(await raster(drawWorld(world, weather)).removeAlpha().toBuffer());
      await save(`worlds/${world}-${weather}.webp`, await withinBudget(scene));
      if (weather === 'clear') {
        await save(`car/${world}.png`, scene.resize(CAR_TILE_PX, CAR_TILE_PX).png({ palette: true }));
      }
    }
  }
  await save('icon.png', raster(MARK.square).removeAlpha());
  await save('adaptive-icon.png', raster(MARK.adaptive));
  await save('adaptive-icon-monochrome.png', raster(MARK.monochrome));
  await save('splash-icon.png', raster(MARK.disc));
  await save('logo.png', raster(MARK.rounded).resize(192));
  await save('favicon.png', raster(MARK.rounded).resize(48));
}

void main();
