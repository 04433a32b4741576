import { Logger, run } from 'graphile-worker';
import { JOBS } from './index.js';

const CONCURRENT_JOBS = 5;

export const SWEEPS = Object.entries(JOBS).filter(([, job]) => job.every);

/** graphile-worker's options for working JOBS with this context. */
export function workerOptions(context) {
  const toTask = (name, job) => async (payload) => {
    try {
      await job.run(context, payload);
    } catch (error) {
      context.log.failure('A job failed', error, { job: name });
      // The queue retries a job that throws; a sweep comes round again by itself.
      if (!job.every) throw error;
    }
  };
  return {
    pgPool: context.db.pool,
    taskList: Object.fromEntries(
      Object.entries(JOBS).map(([name, job]) => [name, toTask(name, job)]),
    ),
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
