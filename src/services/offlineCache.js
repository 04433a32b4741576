import { dehydrate, hydrate } from '@tanstack/react-query';
import { readStored, removeStored, writeStored } from './deviceStorage';
import { queryClient } from './queryClient';

const STORAGE_KEY = 'cache';
// Raise this when a kept reply changes shape so that screens could not show the old one.
const FORMAT = 1;
// Android cannot read back a value over 2 MB, and a character can take three bytes.
const MAX_CHARACTERS = 650_000;
const SAVE_DELAY = 200;

const isKept = ({ meta, state }) =>
  meta?.keepOffline && state.data !== undefined && !state.error?.isRefusal;

/** The most recently fetched replies that fit, each as it was before any later failure. */
function newestThatFit() {
  let room = MAX_CHARACTERS;
  return dehydrate(queryClient, { shouldDehydrateQuery: isKept })
    .queries.map((query) => ({
      ...query,
      state: {
        ...query.state,
        status: 'success',
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      },
    }))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
}

let stopSaving = () => {};

/** Loads the account's kept replies, and keeps saving those marked `keepOffline`. */
export async function openOfflineCache(accountId) {
  const saved = await readStored(STORAGE_KEY);
  if (saved.accountId === accountId && saved.format === FORMAT) {
    hydrate(queryClient, saved, { defaultOptions: { queries: { gcTime: Infinity } } });
  }

  let timer = null;
  const save = () => {
    timer = null;
    writeStored(STORAGE_KEY, { accountId, format: FORMAT, queries: newestThatFit() });
  };
  const unsubscribe = queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type === 'updated' && query.meta?.keepOffline) timer ??= setTimeout(save, SAVE_DELAY);
  });
  stopSaving = () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

export async function wipeOfflineCache() {
  stopSaving();
  queryClient.clear();
  await removeStored(STORAGE_KEY);
}
