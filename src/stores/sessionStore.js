import { create } from 'zustand';
import { SIGN_IN_CODE_MINUTES } from '../../common/limits.js';
import { MINUTE } from '../../common/time.js';
import { api, connectSession } from '../services/api';
import { parseStored, readStored, removeStored, writeStored } from '../services/deviceStorage';
import { openOfflineCache, wipeOfflineCache } from '../services/offlineCache';
import { wipeCachedFiles } from '../services/saveFile';
import { noteSignOut, reportSignOuts } from '../services/signOuts';
import { onOtherWindowWrite, reloadWindow, windowPath } from '../utils/browserWindow';
import { closeAccountStores, openAccountStores } from './accountStore';

const STORAGE_KEY = 'session';

/** `codeRequest` is `{email, sentAt}`; `returnTo` is an address that was opened before sign-in. */
const SIGNED_OUT = { token: null, user: null, codeRequest: null, returnTo: null };

export const useSessionStore = create(() => ({
  ...SIGNED_OUT,
  isRestored: false,
  hasSignedOut: false,
  isAtSignInLink: windowPath() === '/sign-in/link',
}));

function update(changes) {
  useSessionStore.setState(changes);
  const { token, user, codeRequest, returnTo } = useSessionStore.getState();
  return writeStored(STORAGE_KEY, { token, user, codeRequest, returnTo });
}

const openAccountData = ({ id }) => Promise.all([openOfflineCache(id), openAccountStores(id)]);

export async function restoreSession() {
  const stored = { ...SIGNED_OUT, ...(await readStored(STORAGE_KEY)) };
  if (!stored.token || !stored.user?.id) Object.assign(stored, { token: null, user: null });
  if (Date.now() - stored.codeRequest?.sentAt > SIGN_IN_CODE_MINUTES * MINUTE)
    stored.codeRequest = null;
  // Another tab may have saved the cache once more before it heard of a sign-out.
  await (stored.user ? openAccountData(stored.user) : wipeOfflineCache());
  useSessionStore.setState({ ...stored, isRestored: true });
  reportSignOuts();
}

export async function requestCode({ email }) {
  await api.post('/auth/request', { email });
  await update({ codeRequest: { email, sentAt: Date.now() } });
}

export const forgetCodeRequest = () => update({ codeRequest: null });

export const setReturnTo = (returnTo) => update({ returnTo });

export const passOverSignInLink = () => useSessionStore.setState({ isAtSignInLink: false });

/** Whoever is signed in already stays so, unless the proof is good. */
async function signIn(path, proof) {
  const { token, user } = await api.post(path, proof);
  await giveUpSession({ isByChoice: user.id !== useSessionStore.getState().user?.id });
  // A reply to the last account may have arrived after it left.
  await wipeOfflineCache();
  await openAccountData(user);
  await update({ token, user, codeRequest: null, isAtSignInLink: false });
}

export const signInWithCode = (proof) => signIn('/auth/verify', proof);

export const signInWithLink = (token) => signIn('/auth/link', { token });

/** Takes a fresh copy of the signed-in user, ignoring a late reply about someone else. */
export function updateUser(user) {
  if (user.id === useSessionStore.getState().user?.id) update({ user });
  return user;
}

async function endSession({ isByChoice }) {
  if (!useSessionStore.getState().token) return;
  useSessionStore.setState({ ...SIGNED_OUT, hasSignedOut: isByChoice });
  await removeStored(STORAGE_KEY);
  await Promise.all([wipeOfflineCache(), closeAccountStores({ wipe: isByChoice })]);
  wipeCachedFiles();
}

/** Forgets the account on this device, with everything it had stored here. */
export const leaveDevice = () => endSession({ isByChoice: true });

let isLeaving = false;

/** Leaves once `request` has ended the session, even if word of that arrives before its reply. */
export async function leaveAfter(request) {
  isLeaving = true;
  await request().finally(() => (isLeaving = false));
  await leaveDevice();
}

/** The server no longer accepts the token. Unsent words wait for the same account to return. */
export const expireSession = () => endSession({ isByChoice: isLeaving });

/** The device forgets first. Its socket's 401 would otherwise pass for an expiry, and keep drafts. */
async function giveUpSession(how) {
  const { token } = useSessionStore.getState();
  if (!token) return;
  await noteSignOut(token);
  await endSession(how).finally(() => {
    reportSignOuts();
  });
}

export const signOut = () => giveUpSession({ isByChoice: true });

connectSession({
  getToken: () => useSessionStore.getState().token,
  onRefused: expireSession,
});

// Signing in or out in one tab does the same in the others.
onOtherWindowWrite((key, json) => {
  if (key !== STORAGE_KEY) return;
  const { token = null } = parseStored(json);
  if (token !== useSessionStore.getState().token) reloadWindow();
});
