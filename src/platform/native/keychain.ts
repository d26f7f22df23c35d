import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type {Keychain} from '../types';

function getServiceName(key: string): string {
  return `app.damga.${key}`;
}

export const keychain: Keychain = {
  async getItem(key) {
    const credentials = await getGenericPassword({
      service: getServiceName(key),
    });
    return credentials ? credentials.password : null;
  },
  async setItem(key, value) {
    const result = await setGenericPassword(key, value, {
      service: getServiceName(key),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`The keychain refused to store ${key}.`);
    }
  },
  async removeItem(key) {
    await resetGenericPassword({service: getServiceName(key)});
  },
};
