import type { SoundId } from '@/constants/sounds';
import { sumBy } from '@/utils/numbers';

import { decodeSound } from '../files';

/** Each buffer counted once. */
export async function decodedMegabytes(sounds: SoundId[]): Promise<number> {
  const buffers = await Promise.all(sounds.map(decodeSound));
  return (
    sumBy(buffers, (buffer) => buffer.length * buffer.numberOfChannels * Float32Array.BYTES_PER_ELEMENT) / 1e6
  );
}
