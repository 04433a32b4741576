import { api, fetchBytes } from '../services/api';
import { saveFile } from '../services/saveFile';
import { refresh, useList, useResource } from './useServerData';

const CASES = '/moderation/payments';
const BALANCES = '/moderation/balances';

const refreshAll = () => refresh('/moderation');

export const useAuditLog = (params) => useList('/moderation/audit-log', { params, staleTime: 0 });

export const useCases = () => useList(CASES);

export const useCase = (id) => useResource(`${CASES}/${id}`);

export const decideOnCase = ({ id }, decision, reason) =>
  api.post(`${CASES}/${id}/${decision}`, { reason }).finally(refreshAll);

export const useBalances = () => useList(BALANCES);

// A moderator who comes back from the bank's window must find the amount that they sent.
export const useBalance = (id) =>
  useResource(`${BALANCES}/${id}`, {
    gcTime: 0,
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });

export const usePayoutsTo = (id) => useList(`${BALANCES}/${id}/payouts`);

export const recordPayout = ({ id }, payout) =>
  api.post(`${BALANCES}/${id}/payouts`, payout).finally(refreshAll);

export const exportBalances = async () =>
  saveFile({
    bytes: await fetchBytes(`${BALANCES}.csv`),
    name: 'owed-to-lawyers.csv',
    mimeType: 'text/csv',
  });
