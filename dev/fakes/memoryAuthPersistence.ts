import type { Persistence } from 'firebase/auth';

/**
 * Keeps signed-in users in `values`. Firebase's Node build lacks `getReactNativePersistence`, so
 * this implements the same interface: a class that the SDK instantiates.
 */
export function createMemoryAuthPersistence(values: Map<string, string>): Persistence {
  return class {
    static type = 'LOCAL' as const;
    type = 'LOCAL';
    async _isAvailable() {
      return true;
    }
    async _set(key: string, value: unknown) {
      values.set(key, JSON.stringify(value));
    }
    async _get(key: string): Promise<unknown> {
      return JSON.parse(values.get(key) ?? 'null');
    }
    async _remove(key: string) {
      values.delete(key);
    }
    _addListener() {}
    _removeListener() {}
  };
}
