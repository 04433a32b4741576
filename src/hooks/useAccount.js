import { useQuery } from '@tanstack/react-query';
import { api } from '../services/api';
import { keyOf } from '../services/queryClient';
import { updateUser, useSessionStore } from '../stores/sessionStore';

/** The signed-in user, as `GET /me` gives them. */
export const useUser = () => useSessionStore((session) => session.user);

export const useTimeZone = () => useUser().timeZone;

export const fetchAccount = async ({ signal } = {}) => updateUser(await api.get('/me', { signal }));

export const saveAccount = async (changes) => updateUser(await api.patch('/me', changes));

/** Keeps the stored user fresh, so that a moderator's decision shows without a new sign-in. */
export function useAccountRefresh() {
  const user = useUser();
  useQuery({
    queryKey: [...keyOf('/me'), 'account'],
    queryFn: fetchAccount,
    enabled: Boolean(user),
  });
}
