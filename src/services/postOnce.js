import { randomUUID } from 'expo-crypto';
import { api } from './api';

/** As `api.post`, but the same content sent again after a lost reply takes effect once. */
export function createPostOnce() {
  let attempt = null;
  return async (path, body) => {
    const content = JSON.stringify([path, body]);
    if (attempt?.content !== content) attempt = { content, key: randomUUID() };
    try {
      const reply = await api.post(path, body, { headers: { 'Idempotency-Key': attempt.key } });
      attempt = null;
      return reply;
    } catch (failure) {
      if (failure.isRefusal) attempt = null;
      throw failure;
    }
  };
}
