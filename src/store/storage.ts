import AsyncStorage from '@react-native-async-storage/async-storage';

/** Raise it, and migrate the previous version's keys, when a stored shape changes. */
const STORAGE_FORMAT_VERSION = 1;

export function buildStorageKey(name: string): string {
  return `damga:v${STORAGE_FORMAT_VERSION}:${name}`;
}

/** Resolves to `undefined` if the value is missing or is not valid JSON. */
export async function readStoredValue<Value>(
  name: string,
): Promise<Value | undefined> {
  const json = await AsyncStorage.getItem(buildStorageKey(name));
  try {
    return json === null ? undefined : (JSON.parse(json) as Value);
  } catch (error) {
    console.warn(`Ignoring the stored value "${name}": invalid JSON.`, error);
    return undefined;
  }
}

export function writeStoredValue(name: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(buildStorageKey(name), JSON.stringify(value));
}

export function removeStoredValue(name: string): Promise<void> {
  return AsyncStorage.removeItem(buildStorageKey(name));
}
