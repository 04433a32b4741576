import { create } from 'zustand';
import { useSessionStore } from './sessionStore';

const freshSearch = () => ({ q: '', filters: {} });

/** The library search. Its words can tell a client's matter, so they stay in memory. */
export const useLibraryStore = create(freshSearch);

export const changeLibrarySearch = (changes) => useLibraryStore.setState(changes);

useSessionStore.subscribe(({ user }, previous) => {
  if (user?.id !== previous.user?.id) changeLibrarySearch(freshSearch());
});
