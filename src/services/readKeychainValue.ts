import {getPlatformServices} from './platformServices';

/**
 * Resolves to the JSON value under `key`, or to `null` if it is missing or
 * unreadable. Android can lose the keystore key that decrypts it.
 */
export async function readKeychainValue<Value>(
  key: string,
): Promise<Value | null> {
  try {
    const json = await getPlatformServices().keychain.getItem(key);
    return json === null ? null : (JSON.parse(json) as Value);
  } catch {
    // A parser's error would quote the secret.
    console.warn(`Ignoring the unreadable keychain item "${key}".`);
    return null;
  }
}
