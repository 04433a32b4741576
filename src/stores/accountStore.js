import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { onOtherWindowWrite } from '../utils/browserWindow';

// Words that are typed but not yet sent. They are stored under their account, so they outlast a
// reload or an expired session, and nobody else who signs in here sees them.

const stores = new Map();
let prefix = null;
let saved = new Map();
let isLoading = false;

function load(name, json) {
  const { store, initial } = stores.get(name);
  isLoading = true;
  store.setState({ ...initial, ...JSON.parse(json ?? null) }, true);
  isLoading = false;
}

function attach(name) {
  const entry = stores.get(name);
  entry.detach?.();
  entry.detach = onOtherWindowWrite(prefix + name, (json) => load(name, json));
  load(name, saved.get(prefix + name));
}

/** A zustand store of plain data that belongs to whoever is signed in. */
export function createAccountStore(name, initial) {
  const store = create(() => initial);
  stores.set(name, { store, initial });
  attach(name);
  store.subscribe((state) => {
    if (prefix && !isLoading) AsyncStorage.setItem(prefix + name, JSON.stringify(state));
  });
  return store;
}

const keysUnder = async (start) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(start));

export async function openAccountStores(accountId) {
  const start = `account:${accountId}:`;
  saved = new Map(await AsyncStorage.multiGet(await keysUnder(start)));
  prefix = start;
  [...stores.keys()].forEach(attach);
}

export async function closeAccountStores({ wipe }) {
  const closed = prefix;
  prefix = null;
  saved = new Map();
  [...stores.keys()].forEach(attach);
  const keys = wipe ? await keysUnder(closed) : [];
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
