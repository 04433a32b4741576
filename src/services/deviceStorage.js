import AsyncStorage from '@react-native-async-storage/async-storage';

// A device's storage can be full, forbidden or damaged. Nothing here rejects, so the app then
// runs from memory.

/** The object that `json` holds, or an empty one. */
export function parseStored(json) {
  try {
    return JSON.parse(json) ?? {};
  } catch {
    return {};
  }
}

export const readStored = (key) => AsyncStorage.getItem(key).then(parseStored, () => ({}));

/** Tells whether it was written. */
export const writeStored = (key, value) =>
  AsyncStorage.setItem(key, JSON.stringify(value)).then(
    () => true,
    () => false,
  );

export const removeStored = (key) => AsyncStorage.removeItem(key).catch(() => {});

export const storedKeysUnder = async (prefix) =>
  (await AsyncStorage.getAllKeys().catch(() => [])).filter((key) => key.startsWith(prefix));
