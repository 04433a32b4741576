import { Logger, run } from 'graphile-worker';
import { JOBS } from './index.js';

// A worker for each job, so that a service which hangs holds up only the job that calls it.
const CONCURRENT_JOBS = Object.keys(JOBS).length;

export const SWEEPS = Object.entries(JOBS);

/** A call that comes while `sweep` runs returns at once, and makes it go round once more. */
function oneAtATime(sweep) {
  let isRunning = false;
  let isWanted = false;
  return async () => {
    isWanted = true;
    if (isRunning) return;
    isRunning = true;
    while (isWanted) {
      isWanted = false;
      await sweep();
    }
    isRunning = false;
  };
}

/** graphile-worker's options for working JOBS with this context. */
export function workerOptions(context) {
  // A sweep that fails comes round again by itself, so the queue is not asked to retry it.
  const toTask = (name, job) =>
    oneAtATime(() =>
      job.run(context).catch((error) => context.log.failure('A job failed', error, { job: name })),
    );
  return {
    pgPool: context.db.pool,
    taskList: Object.fromEntries(SWEEPS.map(([name, job]) => [name, toTask(name, job)])),
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => level === 'error' && context.log.warn(message)),
  };
}

export async function startJobs(context) {
  const runner = await run({
    ...workerOptions(context),
    concurrency: CONCURRENT_JOBS,
    parsedCronItems: [],
  });

  // The queue's own cron ticks once a minute, too slowly for someone waiting on a payment.
  // The job key keeps one copy of a sweep waiting, however many processes queue it.
  const timers = SWEEPS.map(([name, { every }]) => {
    const queue = () =>
      runner
        .addJob(name, {}, { jobKey: name })
        .catch((error) => context.log.failure('A sweep was not queued', error, { job: name }));
    queue();
    return setInterval(queue, every);
  });

  return {
    async stop() {
      timers.forEach(clearInterval);
      await runner.stop();
    },
  };
}
