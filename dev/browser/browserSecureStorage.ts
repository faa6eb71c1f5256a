import type { SecureStorageAdapter } from '../../src/adapters/secureStorage';

export const browserSecureStorage: SecureStorageAdapter = {
  get: async (key) => localStorage.getItem(key),
  set: async (key, value) => localStorage.setItem(key, value),
  delete: async (key) => localStorage.removeItem(key),
};
