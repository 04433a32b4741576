// The converter's process. A thread does the work, which leaves this one free to watch what it
// costs: a heap limit alone would miss the buffers into which a file inflates.
import { once } from 'node:events';
import { constants, getPriority, setPriority } from 'node:os';
import { buffer } from 'node:stream/consumers';
import { Worker } from 'node:worker_threads';
import { TOO_COMPLEX } from './refusal.js';

const CHECK_EVERY_MS = 20;

setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
process.once('disconnect', () => process.exit());

const [{ caps, task, input }] = await once(process, 'message');
const workerData = { task, input: { ...input, bytes: await buffer(process.stdin) } };
const worker = new Worker(new URL('tasks.js', import.meta.url), { workerData });
worker.once('message', (reply) => process.send(reply));

const watch = setInterval(() => {
  const { user, system } = process.cpuUsage();
  const processorMs = (user + system) / 1000;
  if (processorMs < caps.processorMs && process.memoryUsage.rss() < caps.memoryBytes) return;
  clearInterval(watch);
  process.send({ refusal: TOO_COMPLEX });
  worker.terminate();
}, CHECK_EVERY_MS);
