import { accessSync, constants, writeFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';

import { WORLDS } from '@/constants/sounds';
import { findSoundscape, SOUNDSCAPES, worldSoundscape, type Soundscape } from '@/engine/soundscapes';

import { readDrive } from '../read-drive';
import { renderDrive } from './render-drive';
import { toWav } from './wav';

const CHOICES = `SOUNDSCAPE is one of ${SOUNDSCAPES.map(({ id }) => id).join(', ')},
or ${WORLDS.join(', ')} for that world without the coach.`;

function soundscapeNamed(name: string): Soundscape {
  const id = name.toLowerCase();
  const world = WORLDS.find((known) => known === id);
  const soundscape = world ? worldSoundscape(world, false) : findSoundscape(id, []);
  if (!soundscape) throw new Error(`There is no soundscape "${name}".\n${CHOICES}`);
  return soundscape;
}

/** Checked before the render, which can take minutes. */
function writablePath(path: string): string {
  if (!/\.wav$/i.test(path)) throw new Error(`Cannot write ${path}: its name must end in .wav`);
  const file = resolve(process.env.INIT_CWD ?? '.', path);
  try {
    accessSync(dirname(file), constants.W_OK);
  } catch (cause) {
    throw new Error(`Cannot write ${path}: its folder is missing or read-only`, { cause });
  }
  return file;
}

async function render(name: string, drivePath: string, outPath: string) {
  const [soundscape, samples, file] = [soundscapeNamed(name), readDrive(drivePath), writablePath(outPath)];
  writeFileSync(file, toWav(await renderDrive(soundscape, samples)));
  console.log(`Wrote ${outPath}`);
}

const [name, drivePath, outPath, ...extra] = process.argv.slice(2);
if (name && drivePath && outPath && extra.length === 0) {
  render(name, drivePath, outPath).catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
} else {
  console.error(`Usage: npm run render -- SOUNDSCAPE DRIVE.csv OUT.wav\n${CHOICES}`);
  process.exitCode = 2;
}
