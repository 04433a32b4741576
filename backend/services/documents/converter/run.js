import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { MINUTE, SECOND } from '../../../../common/time.js';
import { unavailable } from '../../../utils/errors.js';
import { createTurns } from '../../../utils/turns.js';

export const CAPS = { processorMs: 20 * SECOND, memoryBytes: 512 * 2 ** 20 };
const DEADLINE = 2 * MINUTE;
const BUSY = 'The server is busy with other documents. Try again in a minute.';

// Half of the cores always stay free for requests.
const inTurn = createTurns(Math.min(4, Math.ceil(availableParallelism() / 2)));

async function runInChild({ input: { bytes, ...input }, ...job }) {
  const child = fork(new URL('watchdog.js', import.meta.url), {
    // The parsers of strangers' files get no keys, and nothing that they print reaches a log.
    env: {},
    execArgv: [],
    stdio: ['pipe', 'ignore', 'ignore', 'ipc'],
    serialization: 'advanced',
    timeout: DEADLINE,
    killSignal: 'SIGKILL',
  });
  let reply;
  child.once('message', (message) => {
    reply = message;
    child.kill('SIGKILL');
  });
  child.send({ ...job, input });
  // A message would be copied whole first. A child that dies before reading is noticed below.
  child.stdin.on('error', () => {}).end(bytes);
  await once(child, 'close');
  if (!reply) throw child.killed ? unavailable(BUSY) : new Error('The converter crashed');
  return reply;
}

/** Runs a task of tasks.js in a process of its own. Gives `{result}` or `{refusal}`. */
export const convert = (task, input, caps = CAPS) =>
  inTurn(() => runInChild({ task, input, caps }));
