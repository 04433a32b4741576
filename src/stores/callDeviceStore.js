import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createCapture } from '../services/call/capture';

/** What the person chose. It outlives a reload, which must not unmute anyone. */
export const useDeviceChoices = create(
  persist(
    () => ({
      isMuted: false,
      isCameraOff: false,
      isAudioOnly: false,
      microphone: null,
      camera: null,
    }),
    { name: 'deviceChoices', storage: createJSONStorage(() => sessionStorage) },
  ),
);

/** Each source as `{track, problem}`, and the devices that there are to choose from. */
export const useDevices = create(() => ({
  microphone: {},
  camera: {},
  screen: {},
  available: [],
}));

let isInUse = false;
let isAway = false;

async function listDevices() {
  const devices = await navigator.mediaDevices.enumerateDevices();
  useDevices.setState({ available: devices.filter(({ label }) => label) });
}

function applyMute(track) {
  if (track?.kind === 'audio') track.enabled = !useDeviceChoices.getState().isMuted;
}

const captureDevice = (source) =>
  createCapture(source, (state) => {
    applyMute(state.track);
    useDevices.setState({ [source]: state });
    if (state.problem === 'missing' && useDeviceChoices.getState()[source])
      choose({ [source]: null });
    if (!state.track) return;
    // Left to choose again, the browser may start another camera, facing somewhere else.
    useDeviceChoices.setState({ [source]: state.deviceId });
    // Devices are named only once one has been allowed.
    listDevices();
  });

const captures = {
  microphone: captureDevice('microphone'),
  camera: captureDevice('camera'),
  screen: createCapture('screen', (screen) => useDevices.setState({ screen })),
};

/** A camera that is off is let go, not blanked, so that its light goes out. */
function applyChoices() {
  const choices = useDeviceChoices.getState();
  const wanted = { microphone: true, camera: !choices.isCameraOff && !choices.isAudioOnly };
  for (const [source, isWanted] of Object.entries(wanted)) {
    if (isWanted && isInUse && !isAway) captures[source].hold(choices[source]);
    else captures[source].release();
  }
  applyMute(useDevices.getState().microphone.track);
}

export function choose(changes) {
  useDeviceChoices.setState(changes);
  applyChoices();
}

export function retryDevice(source) {
  captures[source].release();
  applyChoices();
}

export const canShareScreen = () => 'getDisplayMedia' in navigator.mediaDevices;

export const stopSharing = captures.screen.release;

export function shareScreen() {
  stopSharing();
  captures.screen.hold();
}

export function setAway(value) {
  isAway = value;
  if (isAway) stopSharing();
  applyChoices();
}

export function stopDevices() {
  isInUse = false;
  navigator.mediaDevices?.removeEventListener('devicechange', listDevices);
  stopSharing();
  applyChoices();
}

export function startDevices() {
  isInUse = true;
  navigator.mediaDevices.addEventListener('devicechange', listDevices);
  applyChoices();
  return stopDevices;
}

/** What there is to send to the other party. */
export function ownMedia() {
  const { microphone, camera, screen } = useDevices.getState();
  const { isMuted, isAudioOnly } = useDeviceChoices.getState();
  return {
    microphone: microphone.track,
    camera: camera.track,
    screen: screen.track,
    isMuted: isMuted || !microphone.track,
    isAudioOnly,
  };
}
