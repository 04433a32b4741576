import { createMemoryStore } from './memoryStore';

/** The library search. Its words can tell a client's matter, so they stay in memory. */
export const useLibraryStore = createMemoryStore({ q: '', filters: {} });

export const changeLibrarySearch = (changes) => useLibraryStore.setState(changes);
