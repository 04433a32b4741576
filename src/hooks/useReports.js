import { api } from '../services/api';
import { refresh, useList, useResource } from './useServerData';

const PATH = '/moderation/items';

export const useReportedItems = (state) => useList(PATH, { params: { state } });

export const useReportedItem = (id) => useResource(`${PATH}/${id}`);

export const useReportsOn = (id) => useList(`${PATH}/${id}/reports`);

export const useOwnItem = (id) => useResource(`/me/items/${id}`, { staleTime: 0 });

function refreshContent() {
  refresh(PATH, '/posts', '/lawyers', '/trends');
}

export const reportItem = ({ id }, reason) =>
  api.post('/reports', { targetId: id, reason }).finally(refreshContent);

export const decideOnItem = ({ id }, decision, reason) =>
  api.post(`${PATH}/${id}/${decision}`, { reason }).finally(refreshContent);
