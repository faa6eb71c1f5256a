import type { SecureStorageAdapter } from '../../src/adapters/secureStorage';

export function createMemorySecureStorage(): SecureStorageAdapter {
  const values = new Map<string, string>();
  return {
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    delete: async (key) => void values.delete(key),
  };
}
