import { api } from '../services/api';
import { refresh, useList, useResource } from './useServerData';

const PATH = '/moderation/lawyers';

export const useApplications = (search) => useList(PATH, { search, keepPrevious: search.q !== '' });

export const useApplication = (id) => useResource(`${PATH}/${id}`);

export const decideOnLawyer = ({ id, revision }, decision) =>
  api.put(`${PATH}/${id}/status`, { ...decision, revision }).finally(() => refresh(PATH));
