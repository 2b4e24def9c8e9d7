import type { SoundId } from '@/constants/sounds';
import type { Decoded } from './web-audio';

export type Bank = {
  /** Decodes a sound once. One that failed is tried again. */
  load(sound: SoundId): Promise<Decoded>;
  keepOnly(sounds: SoundId[]): void;
};

export function createBank(decode: (sound: SoundId) => Promise<Decoded>): Bank {
  const buffers = new Map<SoundId, Promise<Decoded>>();

  return {
    load(sound) {
      const known = buffers.get(sound);
      if (known) return known;
      const loading = decode(sound);
      buffers.set(sound, loading);
      loading.catch(() => buffers.get(sound) === loading && buffers.delete(sound));
      return loading;
    },
    keepOnly(sounds) {
      for (const sound of buffers.keys()) if (!sounds.includes(sound)) buffers.delete(sound);
    },
  };
}
