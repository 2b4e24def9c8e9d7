import type { KeyValueStorage } from '@/services/storage/types';

type Access = 'read' | 'write';

/** Storage that fails whenever `fails` says so. */
export function withFailures(
  storage: KeyValueStorage,
  fails: (access: Access, key?: string) => boolean,
): KeyValueStorage {
  const guard = <T>(access: Access, key: string | undefined, work: () => Promise<T>) =>
    fails(access, key) ? Promise.reject(new Error(`The ${access} was made to fail`)) : work();
  return {
    get: (key) => guard('read', key, () => storage.get(key)),
    keys: () => guard('read', undefined, () => storage.keys()),
    set: (key, value) => guard('write', key, () => storage.set(key, value)),
    remove: (keys) => guard('write', undefined, () => storage.remove(keys)),
  };
}

/** Storage in memory. */
export const mapStorage = (data: Map<string, string>): KeyValueStorage => ({
  get: async (key) => data.get(key) ?? null,
  keys: async () => [...data.keys()],
  set: async (key, value) => void data.set(key, value),
  remove: async (keys) => keys.forEach((key) => data.delete(key)),
});
