import assert from 'node:assert/strict';
import { createCaller, eventually } from '../http.js';
import { startServerProcess } from '../processes.js';

const COMMAND = [process.execPath, 'test/support/money/server.js'];

const KINDS = ['hold', 'capture', 'release', 'refund'];
// "written" and "recorded" are just before the commit of a call and of its outcome.
const MOMENTS = ['answered', 'recorded', 'written', 'committed'];

/** Every kind of call at every moment. The first four hold each kind and each moment once. */
export const CRASH_POINTS = MOMENTS.flatMap((_, turn) =>
  KINDS.map((kind, index) => `${kind} ${MOMENTS[(index + turn) % MOMENTS.length]}`),
);

/** Two server processes: one that lives, and one that dies at each crash point and is replaced. */
export function createServers({ environment, crashPoints, random, count }) {
  const starts = [];
  const serving = new Set();
  let victim = null;
  let deaths = 0;
  let isStopping = false;

  function start(crashPoint) {
    const settings = { ...environment, CRASH_POINT: crashPoint };
    const started = startServerProcess(settings, COMMAND).then((server) => {
      serving.add(server);
      if (crashPoint) victim = server;
      return server;
    });
    starts.push(started);
    return started;
  }

  async function replace(server) {
    const exitCode = await server.stop('SIGUSR2');
    if (isStopping) return;
    assert.equal(exitCode, null, server.output);
    serving.delete(server);
    count(`killed: ${crashPoints[deaths]}`);
    deaths += 1;
    await start(crashPoints[deaths]);
  }

  /** The reply of either server, or null if it died first. */
  function send(person, method, ...rest) {
    const caller = createCaller(random.pick([...serving]).url, person.token);
    return caller[method](...rest).catch(() => {
      count('request cut off');
      return null;
    });
  }

  return {
    start: () => Promise.all([start(), start(crashPoints[0])]),

    /** Spreads the deaths over the run, of which `share` is done. */
    doomNext(share) {
      if (!victim || share < (deaths + 1) / (crashPoints.length + 2)) return;
      replace(victim);
      victim = null;
    },

    send,

    /** Repeats a request until it is answered, as the app does. The status must be one expected. */
    async insist(statuses, ...request) {
      const reply = await eventually(
        async () => (await send(...request)) ?? assert.fail('No reply'),
      );
      assert.ok(statuses.includes(reply.status), JSON.stringify(reply.body));
      return reply;
    },

    /** Gives all that they logged. */
    async stop() {
      isStopping = true;
      const servers = (await Promise.allSettled(starts)).flatMap(({ value }) => value ?? []);
      await Promise.all(servers.map((server) => server.stop('SIGKILL')));
      return servers.flatMap(({ output }) => output.split('\n').slice(0, -1));
    },
  };
}
