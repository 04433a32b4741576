const PROBLEMS = {
  NotAllowedError: 'denied',
  SecurityError: 'denied',
  NotFoundError: 'missing',
  OverconstrainedError: 'missing',
};

const device = (id) => id && { deviceId: { exact: id } };

const REQUESTS = {
  microphone: (id) => navigator.mediaDevices.getUserMedia({ audio: device(id) ?? true }),
  camera: (id) =>
    navigator.mediaDevices.getUserMedia({
      video: { width: 1280, height: 720, ...(device(id) ?? { facingMode: 'user' }) },
    }),
  screen: () => navigator.mediaDevices.getDisplayMedia({ selfBrowserSurface: 'exclude' }),
};

/**
 * Holds the microphone, camera or screen while it is wanted. `report` is given `{track, deviceId}`,
 * nothing, or a `{problem}`: denied, missing, busy, or stopped from outside the page.
 */
export function createCapture(source, report) {
  let held = null;

  function release() {
    if (!held) return;
    held.track?.stop();
    held = null;
    report({});
  }

  async function hold(deviceId) {
    if (held && held.deviceId === deviceId) return;
    release();
    const request = { deviceId };
    held = request;
    try {
      const [track] = (await REQUESTS[source](deviceId)).getTracks();
      // A permission prompt can be answered long after the device stopped being wanted.
      if (held !== request) return track.stop();
      Object.assign(request, { track, deviceId: track.getSettings().deviceId });
      track.onended = () => report({ problem: 'stopped' });
      report(request);
    } catch (error) {
      if (held === request) report({ problem: PROBLEMS[error.name] ?? 'busy' });
    }
  }

  return { hold, release };
}
