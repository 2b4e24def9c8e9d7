import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { OfflineAudioContext } from 'node-web-audio-api';
import { SAMPLE_RATE, type SoundId } from '@/constants/sounds';
import type { CoachClip } from '@/services/audio/types';

const ASSETS = path.join(__dirname, '../../assets');

const decoded = new Map<string, Promise<AudioBuffer>>();

async function read(file: string): Promise<AudioBuffer> {
  const bytes = new Uint8Array(await readFile(path.join(ASSETS, file)));
  return new OfflineAudioContext(1, 1, SAMPLE_RATE).decodeAudioData(bytes.buffer);
}

function decode(file: string): Promise<AudioBuffer> {
  const buffer = decoded.get(file) ?? read(file);
  decoded.set(file, buffer);
  return buffer;
}

export const decodeSound = (sound: SoundId) => decode(`sounds/${sound}.mp3`);

export const decodeClip = ({ language, line }: CoachClip) => decode(`voice/${language}/${line}.mp3`);
