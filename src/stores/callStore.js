import { create } from 'zustand';
import { SECOND } from '../../common/time.js';
import { forgetPass, obtainPass, wasOpenedByApp } from '../services/call/pass';
import { startVisit } from '../services/call/visit';
import { onSocketEvent, openSocket, sendEvent } from '../services/socket';
import { onWindowEvent, reloadWindow } from '../utils/browserWindow';
import { stopAll } from '../utils/stopAll';
import { ownMedia, setAway, stopDevices, useDeviceChoices, useDevices } from './callDeviceStore';
import { useSessionStore } from './sessionStore';

const ROOM_CHECK_INTERVAL = 5 * SECOND;

/** `peer` is null until this side joins. `ending` is `{code, message}` once the call is over. */
export const useCallStore = create(() => ({
  appointmentId: null,
  isFromApp: false,
  hasServer: false,
  room: null,
  peer: null,
  ending: null,
}));

const { getState, setState } = useCallStore;

let visit = null;

/** A hidden page keeps its devices only while someone is there, so nobody is joined unawares. */
function noteAttention() {
  if (!document.hidden) setAway(false);
  else if (!['connected', 'interrupted'].includes(getState().peer?.state)) setAway(true);
}

function end(ending) {
  visit?.leave();
  visit = null;
  stopDevices();
  setState({ ending, peer: null });
}

async function checkRoom() {
  const { appointmentId, peer, ending } = getState();
  if (peer || ending) return;
  try {
    setState({ room: await sendEvent('call:room', { appointmentId }) });
  } catch (error) {
    if (error.isRefusal) end(error);
  }
}

export function joinCall() {
  visit ??= startVisit({
    appointmentId: getState().appointmentId,
    ownMedia,
    onRefused: end,
    onPeer(peer) {
      setState({ peer });
      noteAttention();
    },
  });
}

export const leaveCall = () => end({ code: 'left' });

export function returnToDeviceCheck() {
  setState({ ending: null });
  checkRoom();
}

async function connect({ appointmentId, isFromApp }) {
  const auth = isFromApp
    ? { callPass: await obtainPass(appointmentId) }
    : { token: useSessionStore.getState().token };
  return openSocket(auth, () => {
    forgetPass(appointmentId);
    end({ code: isFromApp ? 'link_spent' : 'not_signed_in' });
  });
}

/** Connects this page to an appointment's room. Gives the function that undoes it. */
export function openRoom(appointmentId) {
  setState({ appointmentId, isFromApp: wasOpenedByApp(appointmentId) });
  if (!navigator.mediaDevices || !window.RTCPeerConnection) return end({ code: 'unsupported' });

  const connecting = connect(getState()).catch(end);
  const timer = setInterval(checkRoom, ROOM_CHECK_INTERVAL);
  const stops = [
    ...[useDevices, useDeviceChoices].map((store) =>
      store.subscribe(() => visit?.noteMediaChange()),
    ),
    onSocketEvent('connect', () => {
      setState({ hasServer: true });
      checkRoom();
    }),
    onSocketEvent('disconnect', () => setState({ hasServer: false })),
    onSocketEvent('call:ended', (ending) => visit && end(ending)),
    onWindowEvent('visibilitychange', noteAttention),
    onWindowEvent('pagehide', leaveCall),
    // A phone may put a new ticket into the tab that it opened before.
    onWindowEvent('hashchange', reloadWindow),
  ];
  noteAttention();

  return () => {
    leaveCall();
    clearInterval(timer);
    stopAll(stops);
    connecting.then((disconnect) => disconnect?.());
  };
}
