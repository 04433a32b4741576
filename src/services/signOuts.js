import { SECOND } from '../../common/time.js';
import { api } from './api';
import { removeStored, storedKeysUnder, writeStored } from './deviceStorage';
import { onComingBack } from './queryClient';

// A session that was given up here lives on, and gets its pushes, until the server hears of it.
// So its token is kept, for that call alone, across restarts and other people's sign-ins.

const PREFIX = 'signedOut:';
const RETRY_AFTER = 30 * SECOND;

const untold = new Set();
let retry;

async function report(token) {
  const headers = { Authorization: `Bearer ${token}` };
  const failure = await api.post('/auth/sign-out', {}, { headers }).catch((error) => error);
  if (failure instanceof Error && failure.status !== 401) return;
  untold.delete(token);
  await removeStored(PREFIX + token);
}

export function noteSignOut(token) {
  untold.add(token);
  return writeStored(PREFIX + token, {});
}

export async function reportSignOuts() {
  for (const key of await storedKeysUnder(PREFIX)) untold.add(key.slice(PREFIX.length));
  await Promise.all([...untold].map(report));
  clearTimeout(retry);
  if (untold.size > 0) retry = setTimeout(reportSignOuts, RETRY_AFTER);
}

onComingBack(reportSignOuts);
