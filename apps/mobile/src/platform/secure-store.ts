import * as SecureStore from 'expo-secure-store';
import { z } from 'zod';

import { stored } from '@/storage/stored';

// Readable while the phone is locked, so that a download can finish, and never copied to another phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** An iPhone's keychain outlives the app. A session left there must not sign in whoever installs it next. */
const isOurs = stored({ scope: 'device', key: 'wrote-keychain', schema: z.boolean(), initial: false });

export const secureStore = {
  getItem: (key: string): Promise<string | null> =>
    isOurs.get() ? SecureStore.getItemAsync(key, options) : Promise.resolve(null),
  async setItem(key: string, value: string): Promise<void> {
    await SecureStore.setItemAsync(key, value, options);
    isOurs.set(true);
  },
  removeItem: (key: string): Promise<void> => SecureStore.deleteItemAsync(key, options),
};
