import type { SoundId } from '@/constants/sounds';
import type { Decoded } from './web-audio';

type Bank = {
  /** Decodes a sound once. One that failed is tried again. */
  load(sound: SoundId): Promise<Decoded>;
  keepOnly(sounds: SoundId[]): void;
};

export function createBank(decode: (sound: SoundId) => Promise<Decoded>): Bank {
  const buffers = new Map<SoundId, Promise<Decoded>>();
  let headStart: Promise<unknown> | null = null;

  /** The first of a batch has the processor to itself, so that something is heard sooner. */
  function decodeInTurn(sound: SoundId) {
    if (headStart) return headStart.then(() => decode(sound));
    const first = decode(sound);
    headStart = Promise.allSettled([first]).then(() => (headStart = null));
    return first;
  }

  return {
    load(sound) {
      const known = buffers.get(sound);
      if (known) return known;
      const loading = decodeInTurn(sound);
      buffers.set(sound, loading);
      loading.catch(() => buffers.get(sound) === loading && buffers.delete(sound));
      return loading;
    },
    keepOnly(sounds) {
      for (const sound of buffers.keys()) if (!sounds.includes(sound)) buffers.delete(sound);
    },
  };
}
