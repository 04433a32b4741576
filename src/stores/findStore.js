import { create } from 'zustand';
import { useSessionStore } from './sessionStore';

const freshSearch = () => ({
  q: '',
  sort: 'relevance',
  city: useSessionStore.getState().user?.city,
});

/** The fields of the lawyer search. They stay in memory: never in storage or in an address. */
export const useFindStore = create(freshSearch);

export const changeSearch = (changes) => useFindStore.setState(changes);

export const searchInArea = (area) => useFindStore.setState({ ...freshSearch(), area }, true);

export const clearFilters = () =>
  useFindStore.setState(({ q, sort, lat, lng }) => ({ q, sort, lat, lng }), true);

useSessionStore.subscribe(({ user }, previous) => {
  if (user?.id !== previous.user?.id || user?.city !== previous.user?.city) {
    useFindStore.setState(freshSearch(), true);
  }
});
