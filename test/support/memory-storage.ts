import { withFailures } from '@/dev/stand-ins/storage';

/** Storage in a map. Set `fails` to a function of the access and the key to make it fail. */
export function createMemoryStorage(entries = {}) {
  const data = new Map(
    Object.entries(entries).map(([key, value]) => [
      key,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]),
  );
  const reads = [];
  const memory = {
    get: async (key) => (reads.push(key), data.get(key) ?? null),
    set: async (key, value) => void data.set(key, value),
    remove: async (keys) => keys.forEach((key) => data.delete(key)),
    keys: async () => [...data.keys()],
  };
  const storage = {
    ...withFailures(memory, (access, key) => storage.fails(access, key)),
    fails: () => false,
    data,
    reads,
    json: (key) => JSON.parse(data.get(key) ?? 'null'),
    /** The stored data as it is at this moment, as the next launch after a crash would find it. */
    copy: () => createMemoryStorage(Object.fromEntries(data)),
  };
  return storage;
}
