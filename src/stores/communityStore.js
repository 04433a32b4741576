import { createMemoryStore } from './memoryStore';

/** What the Community list shows: `{segment, view, q, area, jurisdiction}`. It stays in memory. */
export const useCommunityStore = createMemoryStore({ segment: 'question', q: '' });

export const changeBrowsing = (changes) => useCommunityStore.setState(changes);
