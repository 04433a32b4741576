import { api } from '../services/api';
import { replaceResource, useResource } from './useServerData';

const PATH = '/me/calendar-feed';

export const useCalendarFeed = () => useResource(PATH);

export const renewCalendarFeed = async () => replaceResource(PATH, await api.post(PATH));

export const revokeCalendarFeed = async () => replaceResource(PATH, await api.delete(PATH));
