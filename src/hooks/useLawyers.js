import { MINUTE } from '../../common/time.js';
import { useFindStore } from '../stores/findStore';
import { useAreaGuess } from './useAreaGuess';
import { useList, useResource } from './useServerData';
import { useSettled } from './useSettled';

export function useLawyerSearch() {
  const filters = useFindStore();
  const q = useSettled(filters.q).trim();
  const guess = useAreaGuess(q, filters);
  const results = useList('/lawyers', {
    search: { ...filters, ...guess.search },
    keepPrevious: true,
    // Typed words can tell a person's troubles, so those searches are not stored on the device.
    keepOffline: !q,
  });
  return { ...results, guess };
}

export const useLawyer = (id) => useResource(`/lawyers/${id}`, { keepOffline: true });

export const useLawyerReviews = (id) => useList(`/lawyers/${id}/reviews`, { keepOffline: true });

export const useSlots = (id) =>
  useResource(`/lawyers/${id}/slots`, { staleTime: 0, refetchInterval: MINUTE });
