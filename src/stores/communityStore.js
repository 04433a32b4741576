import { create } from 'zustand';
import { useSessionStore } from './sessionStore';

/** What the Community list shows: `{segment, view, q, area, jurisdiction}`. It stays in memory. */
export const useCommunityStore = create(() => ({ segment: 'question', q: '' }));

export const changeBrowsing = (changes) => useCommunityStore.setState(changes);

useSessionStore.subscribe(({ user }, previous) => {
  if (user?.id !== previous.user?.id) {
    useCommunityStore.setState(useCommunityStore.getInitialState(), true);
  }
});
