import { create } from 'zustand';
import { useSessionStore } from './sessionStore';

/** A zustand store that is never written to the device, and starts afresh for each account. */
export function createMemoryStore(initial) {
  const store = create(() => initial);
  useSessionStore.subscribe(({ user }, previous) => {
    if (user?.id !== previous.user?.id) store.setState(initial, true);
  });
  return store;
}
