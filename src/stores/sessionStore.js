import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { SIGN_IN_CODE_MINUTES } from '../../common/limits.js';
import { MINUTE } from '../../common/time.js';
import { api, connectSession } from '../services/api';
import { onOtherWindowWrite, reloadWindow } from '../utils/browserWindow';
import { openOfflineCache, wipeOfflineCache } from '../services/offlineCache';
import { wipeCachedFiles } from '../services/saveFile';
import { closeAccountStores, openAccountStores } from './accountStore';

const STORAGE_KEY = 'session';

/** `codeRequest` is `{email, sentAt}`; `returnTo` is an address that was opened before sign-in. */
const SIGNED_OUT = { token: null, user: null, codeRequest: null, returnTo: null };

export const useSessionStore = create(() => ({
  ...SIGNED_OUT,
  isRestored: false,
  hasSignedOut: false,
}));

function update(changes) {
  useSessionStore.setState(changes);
  const { isRestored, hasSignedOut, ...stored } = useSessionStore.getState();
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(stored));
}

const openAccountData = ({ id }) => Promise.all([openOfflineCache(id), openAccountStores(id)]);

export async function restoreSession() {
  const stored = { ...SIGNED_OUT, ...JSON.parse(await AsyncStorage.getItem(STORAGE_KEY)) };
  if (Date.now() - stored.codeRequest?.sentAt > SIGN_IN_CODE_MINUTES * MINUTE)
    stored.codeRequest = null;
  if (stored.user) await openAccountData(stored.user);
  useSessionStore.setState({ ...stored, isRestored: true });
}

export async function requestCode({ email }) {
  await api.post('/auth/request', { email });
  await update({ codeRequest: { email, sentAt: Date.now() } });
}

export const forgetCodeRequest = () => update({ codeRequest: null });

export const setReturnTo = (returnTo) => update({ returnTo });

async function signIn(path, proof) {
  const { token, user } = await api.post(path, proof);
  await openAccountData(user);
  await update({ token, user, codeRequest: null });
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
  await update({ ...SIGNED_OUT, hasSignedOut: isByChoice });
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

export async function signOut() {
  // Even when the server cannot be told, the device must forget the token.
  await api.post('/auth/sign-out', {}, { validateStatus: null }).catch(() => {});
  await leaveDevice();
}

connectSession({
  getToken: () => useSessionStore.getState().token,
  onRefused: expireSession,
});

// Signing in or out in one tab does the same in the others.
onOtherWindowWrite(STORAGE_KEY, (json) => {
  if (JSON.parse(json)?.token !== useSessionStore.getState().token) reloadWindow();
});
