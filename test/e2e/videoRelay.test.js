import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import which from 'which';
import { DAY } from '../../common/time.js';
import { useBrowserWorld } from '../support/browser.js';
import { callStats, FAKE_DEVICES, hears, joinCall, seeEachOther } from '../support/callPages.js';
import { createOpenRoom } from '../support/calls.js';
import { eventually, freePort } from '../support/http.js';

const turnserver = which.sync('turnserver', { nothrow: true });
const skip = !turnserver && 'coturn is not installed: turnserver is not on PATH';
const port = await freePort();
const secret = randomUUID();

const world = useBrowserWorld({
  browserArgs: FAKE_DEVICES,
  environment: { TURN_URLS: `turn:127.0.0.1:${port}`, TURN_SECRET: secret },
});

/** Runs coturn on loopback until test `t` ends. */
async function startRelay(t) {
  const folder = await mkdtemp(path.join(tmpdir(), 'coturn-'));
  const options = [
    'listening-ip=127.0.0.1',
    `listening-port=${port}`,
    'relay-ip=127.0.0.1',
    'allow-loopback-peers',
    'denied-peer-ip=0.0.0.0-255.255.255.255',
    'allowed-peer-ip=127.0.0.1',
    'realm=counselhall.test',
    'use-auth-secret',
    `static-auth-secret=${secret}`,
    'relay-threads=1',
    'no-cli',
    'no-tls',
    'no-dtls',
    'log-file=stdout',
    `pidfile=${folder}/pid`,
    `userdb=${folder}/users`,
  ];
  const relay = spawn(turnserver, ['-n', ...options.map((option) => `--${option}`)], {
    stdio: 'ignore',
  });
  const exited = once(relay, 'exit');
  t.after(async () => {
    relay.kill('SIGKILL');
    await exited;
    await rm(folder, { recursive: true });
  });
  await eventually(async () => {
    const probe = connect(port, '127.0.0.1');
    await once(probe, 'connect');
    probe.destroy();
  });
}

// coturn reads a credential's expiry against the real clock.
async function joinBoth(bookedAt) {
  world.clock.set(bookedAt);
  const { client, lawyer, appointment } = await createOpenRoom(world);
  return Promise.all([client, lawyer].map((person) => joinCall(world, person, appointment)));
}

test(
  'a call goes through coturn, and neither side offers any but relay candidates',
  { skip },
  async (t) => {
    await startRelay(t);
    const pages = await joinBoth(Date.now());
    await Promise.all([seeEachOther(...pages), ...pages.map(hears)]);

    for (const page of pages) {
      const stats = await callStats(page);
      const kinds = new Set(stats.flatMap(({ candidateType }) => candidateType ?? []));
      assert.deepEqual([...kinds], ['relay']);
      assert.ok(stats.some(({ framesDecoded }) => framesDecoded > 0));
    }
  },
);

test('coturn refuses the credential of a room that has closed', { skip }, async (t) => {
  await startRelay(t);
  const [page] = await joinBoth(Date.now() - 14 * DAY);
  await page.waitForFunction(() => window.opened.connections.at(-1)?.errorCodes.includes(401));
});
