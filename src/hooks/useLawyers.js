import { useQuery } from '@tanstack/react-query';
import { MINUTE } from '../../common/time.js';
import { api } from '../services/api';
import { useFindStore } from '../stores/findStore';
import { useAreaGuess } from './useAreaGuess';
import { refresh, useList, useResource } from './useServerData';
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

export const useSeveralLawyers = (ids) =>
  useQuery({
    queryKey: ['lawyers', ids],
    queryFn: () => Promise.all(ids.map((id) => api.get(`/lawyers/${id}`))),
  });

const SAVED = '/me/saved-lawyers';

export const useSavedLawyers = () => useList(SAVED, { keepOffline: true });

export async function setLawyerSaved(id, isSaved) {
  await api.request({ url: `${SAVED}/${id}`, method: isSaved ? 'put' : 'delete' });
  await refresh('/lawyers', SAVED, '/appointments');
}

export const useLawyerReviews = (id) => useList(`/lawyers/${id}/reviews`, { keepOffline: true });

export const useLawyerAnswers = (id) => useList(`/lawyers/${id}/answers`);

export const useSlots = (id) =>
  useResource(`/lawyers/${id}/slots`, { staleTime: 0, refetchInterval: MINUTE });
