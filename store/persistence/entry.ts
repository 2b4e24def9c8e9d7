import { parseJson, type Salvaged } from '@/engine/records/salvage';

import type { Desk } from './desk';

export type Edit<T> = (value: T) => T;

/** One stored key and its value in memory. */
export type Entry<T> = {
  value(): T;
  /** Applies at once in memory. An edit that returns the same value writes nothing. */
  edit(change: Edit<T>): void;
  /** Reads the key, unless that has succeeded before. */
  read(): Promise<void>;
  /** Writes the value if it has changed, but never over something that could not be read. */
  flush(): Promise<void>;
};

export function createEntry<T>(
  desk: Desk,
  key: string,
  blank: T,
  salvage: (data: unknown) => Salvaged<T>,
): Entry<T> {
  let value = blank;
  let stored = blank;
  /** Edits made before the key was read. They are made again on what it turns out to hold. */
  let early: Edit<T>[] | null = [];
  let damage: { text: string; setAside: boolean } | null = null;

  async function read() {
    if (!early) return;
    const text = await desk.read(key);
    if (text !== null) {
      const found = salvage(parseJson(text));
      stored = found.value;
      if (found.damaged > 0) {
        damage = { text, setAside: false };
        desk.reportDamage();
      }
    }
    value = early.reduce((merged, change) => change(merged), stored);
    early = null;
  }

  async function flush() {
    if (early?.length) await read();
    if (value === stored && !damage) return;

    if (damage && !damage.setAside) {
      await desk.setAside(key, damage.text);
      damage.setAside = true;
    }
    const writing = value;
    await desk.write(key, JSON.stringify(writing));
    stored = writing;
    damage = null;
  }

  return {
    value: () => value,
    edit(change) {
      early?.push(change);
      value = change(value);
    },
    read,
    flush,
  };
}
