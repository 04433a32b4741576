import { create } from 'zustand';
import {
  parseStored,
  readStored,
  removeStored,
  storedKeysUnder,
  writeStored,
} from '../services/deviceStorage';
import { onOtherWindowWrite } from '../utils/browserWindow';
import { showError } from '../utils/toast';

// Words that are typed but not yet sent. They are stored under their account, so they outlast a
// reload or an expired session, and nobody else who signs in here sees them.

const NOT_KEPT = {
  message: 'This device cannot store drafts or unsent messages. Send them before you leave.',
};

const stores = new Map();
let prefix = null;
// By name. A store whose code loads late starts from here.
let saved = new Map();
let isLoading = false;
let wasKept = true;

function load(name) {
  const store = stores.get(name);
  isLoading = true;
  store?.setState({ ...store.getInitialState(), ...saved.get(name) }, true);
  isLoading = false;
}

async function keep(name, state) {
  const isKept = await writeStored(prefix + name, state);
  if (wasKept && !isKept) showError(NOT_KEPT);
  wasKept = isKept;
}

/** A zustand store of plain data that belongs to whoever is signed in. */
export function createAccountStore(name, initial) {
  const store = create(() => initial);
  stores.set(name, store);
  load(name);
  store.subscribe((state) => prefix && !isLoading && keep(name, state));
  return store;
}

function switchTo(newPrefix, entries) {
  prefix = newPrefix;
  saved = new Map(entries);
  [...stores.keys()].forEach(load);
}

export async function openAccountStores(accountId) {
  const start = `account:${accountId}:`;
  const entryAt = async (key) => [key.slice(start.length), await readStored(key)];
  switchTo(start, await Promise.all((await storedKeysUnder(start)).map(entryAt)));
}

export async function closeAccountStores({ wipe }) {
  const closed = prefix;
  switchTo(null, []);
  if (wipe) await Promise.all((await storedKeysUnder(closed)).map(removeStored));
}

onOtherWindowWrite((key, json) => {
  if (!prefix || !key.startsWith(prefix)) return;
  const name = key.slice(prefix.length);
  saved.set(name, parseStored(json));
  load(name);
});
