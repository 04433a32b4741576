import { api } from '../services/api';
import { fetchAccount } from './useAccount';
import { refresh, replaceResource, useList, useResource } from './useServerData';

export async function saveLawyerProfile({ displayName, city, timeZone, place, ...profile }) {
  await api.patch('/me', { displayName, city, timeZone, ...place });
  await api.put('/me/lawyer-profile', profile);
  refresh('/me/availability');
  return fetchAccount();
}

export async function switchConflictCheck(checksConflicts) {
  await api.put('/me/conflict-check', { checksConflicts });
  await fetchAccount();
}

// The editor starts from this reply, so it must never be an old copy.
export const useAvailability = () => useResource('/me/availability', { gcTime: 0 });

export async function saveAvailability(availability) {
  replaceResource('/me/availability', await api.put('/me/availability', availability));
  await refresh('/me/account');
}

export const useOwnReviews = () => useList('/me/reviews');

export const usePayouts = () => useResource('/me/payouts');

export const usePayoutHistory = () => useList('/me/payouts/history');

export const useEarnings = () => useList('/me/payouts/payments');

export const savePayoutAccount = async (account) =>
  replaceResource('/me/payouts', await api.put('/me/payouts/account', account));
