import { FORMAT_VERSION, STORAGE_KEYS } from '@/constants/storage';
import type { KeyValueStorage } from '@/services/storage/types';

export class NewerFormatError extends Error {}

export const retryOnce = <T>(attempt: () => Promise<T>) => attempt().catch(attempt);

/** Storage as entries use it: nothing is read from a newer format, and nothing is written without a version. */
export type Desk = {
  read(key: string): Promise<string | null>;
  write(key: string, text: string): Promise<void>;
  keys(): Promise<readonly string[]>;
  /** Keeps text that could not be understood under a key of its own. */
  setAside(key: string, text: string): Promise<void>;
  reportDamage(): void;
};

export function createDesk(storage: KeyValueStorage, newId: () => string, reportDamage: () => void): Desk {
  let format: string | null | undefined;
  const set = (key: string, text: string) => retryOnce(() => storage.set(key, text));

  async function write(key: string, text: string) {
    if (format !== String(FORMAT_VERSION)) {
      await set(STORAGE_KEYS.format, String(FORMAT_VERSION));
      format = String(FORMAT_VERSION);
    }
    await set(key, text);
  }

  return {
    async read(key) {
      if (format === undefined) format = await storage.get(STORAGE_KEYS.format);
      if (Number(format) > FORMAT_VERSION) throw new NewerFormatError();
      return storage.get(key);
    },
    write,
    keys: () => storage.keys(),
    setAside: (key, text) => write(`${key}.corrupt.${newId()}`, text),
    reportDamage,
  };
}
