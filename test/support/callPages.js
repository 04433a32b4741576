import assert from 'node:assert/strict';
import { tap } from './browser.js';
import { eventually } from './http.js';

export const SHARED_TAB = 'The lease';

export const FAKE_DEVICES = [
  '--use-fake-device-for-media-stream=fps=5',
  `--auto-select-tab-capture-source-by-title=${SHARED_TAB}`,
  '--allow-loopback-in-peer-connection',
];

/** Runs in the page. Lists what it opens, and keeps its calls on loopback. */
function watchMedia() {
  if (!navigator.mediaDevices) return;
  const opened = (window.opened = { connections: [], tracks: [] });
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(settings) {
      super(settings);
      opened.connections.push(this);
      this.errorCodes = [];
      this.onicecandidateerror = ({ errorCode }) => this.errorCodes.push(errorCode);
    }

    async addIceCandidate(ice) {
      if (ice.candidate.split(' ')[4] === '127.0.0.1') await super.addIceCandidate(ice);
    }
  };
  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    const stream = await getUserMedia(constraints);
    opened.tracks.push(...stream.getTracks());
    return stream;
  };
}

/** As `world.open`, with the camera and microphone allowed. */
export async function openWithDevices(world, person, address, options) {
  const permissions = ['camera', 'microphone'];
  const page = await world.open(person, 'about:blank', { permissions, ...options });
  await page.context().addInitScript(watchMedia);
  await page.goto(address);
  return page;
}

export async function joinCall(world, person, appointment, options) {
  const page = await openWithDevices(world, person, `/calls/${appointment.id}`, options);
  await tap(page, /^(Join|Rejoin) call$/);
  return page;
}

/** The statistics of the page's newest connection. */
export const callStats = (page) =>
  page.evaluate(async () => [...(await window.opened.connections.at(-1).getStats()).values()]);

async function keepsGrowing(measure, by) {
  let least = Infinity;
  await eventually(async () => {
    const amount = await measure();
    least = Math.min(least, amount);
    assert.ok(amount > least + by, `stuck at ${amount}`);
  }, 60_000);
}

/** Waits until the picture with this label has decoded new frames. */
export const seesMoving = (page, label) =>
  keepsGrowing(
    () =>
      page.getByLabel(label).evaluate((video) => video.getVideoPlaybackQuality().totalVideoFrames),
    3,
  );

export async function hears(page) {
  const isVoice = ({ type, kind }) => type === 'inbound-rtp' && kind === 'audio';
  await keepsGrowing(async () => (await callStats(page)).find(isVoice).totalAudioEnergy, 0);
}

export const seeEachOther = (client, lawyer) =>
  Promise.all([
    seesMoving(client, "Test Lawyer's camera"),
    seesMoving(lawyer, "Test Client's camera"),
  ]);

/** Waits until these kinds of device, and no others, are capturing. */
export const captures = (page, kinds) =>
  eventually(async () => {
    const live = await page.evaluate(() =>
      window.opened.tracks
        .filter((track) => track.readyState === 'live' && track.enabled)
        .map(({ kind }) => kind),
    );
    assert.deepEqual(live.sort(), kinds);
  });
