import * as SecureStore from 'expo-secure-store';

import { createNativeSecureStorage } from '../../src/services/secure-storage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

test('returns a stored item', async () => {
  const storage = createNativeSecureStorage();

  await storage.setItem('session', 'tokens');

  await expect(storage.getItem('session')).resolves.toBe('tokens');
});

test('deletes an item', async () => {
  const storage = createNativeSecureStorage();
  await storage.setItem('session', 'tokens');

  await storage.deleteItem('session');

  await expect(storage.getItem('session')).resolves.toBeNull();
});

test('keeps an item from moving to another phone with a backup', async () => {
  await createNativeSecureStorage().setItem('session', 'tokens');

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('session', 'tokens', {
    keychainAccessible: 'this-device-only',
  });
});
