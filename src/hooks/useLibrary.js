import { useLibraryStore } from '../stores/libraryStore';
import { useList, useResource } from './useServerData';
import { useSettled } from './useSettled';

const TYPING_PAUSE = 350;

export const useLibrary = () => useResource('/library');

export function useLibrarySearch() {
  const { q: typed, filters } = useLibraryStore();
  const q = useSettled(typed, TYPING_PAUSE).trim();
  const results = useList('/library/search', { search: { q, ...filters }, keepPrevious: true });
  return { ...results, q };
}

export const useAuthority = (id) => useResource(`/library/${id}`);

/** `relation` is "cites" or "cited-by". */
export const useRelatedAuthorities = (id, relation) => useList(`/library/${id}/${relation}`);
