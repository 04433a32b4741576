import { api } from '../services/api';
import { replaceResource, serverAddress, useResource } from './useServerData';

const PATH = '/me/calendar-feed';

// The app may reach the API at another address than the public one.
const atApiAddress = ({ url }) => ({
  url: url && new URL(serverAddress(new URL(url).pathname), url).href,
});

export const useCalendarFeed = () => useResource(PATH, { select: atApiAddress });

export const renewCalendarFeed = async () => replaceResource(PATH, await api.post(PATH));

export const revokeCalendarFeed = async () => replaceResource(PATH, await api.delete(PATH));
