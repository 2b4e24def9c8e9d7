import { mapStorage, withFailures } from '@/dev/stand-ins/storage';

/** Storage in a map. Set `fails` to a function of the access and the key to make it fail. */
export function createMemoryStorage(entries = {}) {
  const data = new Map(
    Object.entries(entries).map(([key, value]) => [
      key,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]),
  );
  const reads = [];
  function fails(access, key) {
    if (access === 'read' && key) reads.push(key);
    return storage.fails(access, key);
  }
  const storage = {
    ...withFailures(mapStorage(data), fails),
    fails: () => false,
    data,
    reads,
    json: (key) => JSON.parse(data.get(key) ?? 'null'),
    /** The stored data as it is at this moment, as the next launch after a crash would find it. */
    copy: () => createMemoryStorage(Object.fromEntries(data)),
  };
  return storage;
}
