import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import PQueue from 'p-queue';
import { MINUTE, SECOND } from '../../../../common/time.js';
import { limitReached, unavailable } from '../../../utils/errors.js';

export const CAPS = { processorMs: 20 * SECOND, memoryBytes: 512 * 2 ** 20 };
const DEADLINE = 2 * MINUTE;
const MAX_WAITING = 60;
const MAX_PER_LAWYER = 40;
const BUSY = 'The server is busy with other documents. Try again in a minute.';

// Half of the cores always stay free for requests.
const queue = new PQueue({ concurrency: Math.min(4, Math.ceil(availableParallelism() / 2)) });
const jobs = new Set();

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
export async function convert(lawyer, task, input, caps = CAPS) {
  const ahead = [...jobs].filter(({ lawyerId }) => lawyerId === lawyer.id).length;
  if (ahead >= MAX_PER_LAWYER)
    throw limitReached('Your other documents are still being read. Try again when they are done.');
  if (jobs.size >= MAX_WAITING) throw unavailable(BUSY);

  const job = { lawyerId: lawyer.id };
  jobs.add(job);
  try {
    // One lawyer's pile of files waits behind another's first.
    return await queue.add(() => runInChild({ task, input, caps }), { priority: -ahead });
  } finally {
    jobs.delete(job);
  }
}
