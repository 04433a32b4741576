import { once } from 'node:events';
import { createServer } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '../common/time.js';
import { createRealtime } from './adapters/realtime.js';
import { createApp } from './app.js';
import { SettingsError } from './config/settings.js';
import { openContext } from './context.js';
import { startJobs } from './jobs/runner.js';
import { createMetricsServer } from './metrics.js';
import { serveSockets } from './sockets/connection.js';

const STATEMENT_TIMEOUT = 30 * SECOND;
const SHUTDOWN_GRACE = 20 * SECOND;
const SHUTDOWN_DEADLINE = SHUTDOWN_GRACE + 5 * SECOND;

async function listen(server, host, port, settingNames) {
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    throw new SettingsError([`${settingNames}: cannot listen on ${host}:${port} (${error.code})`]);
  }
}

/** Lets requests under way finish, closing each connection as it falls idle. */
async function drain(server, io) {
  const closeIdle = setInterval(() => server.closeIdleConnections(), 50);
  const closeAll = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE);
  await io.close();
  clearInterval(closeIdle);
  clearTimeout(closeAll);
}

/** Migrates, then serves requests and works the job queue until `stop` is called. */
export async function startService({
  settings,
  adapters,
  web,
  worksJobs = true,
  statementTimeout = STATEMENT_TIMEOUT,
}) {
  const { HOST, PORT, METRICS_HOST, METRICS_PORT } = settings;
  const context = await openContext(settings, adapters, { statementTimeout });
  const server = createServer(createApp(context, web));
  // Longer than a proxy's idle time-out, so that the proxy never reuses a closing connection.
  server.keepAliveTimeout = 75 * SECOND;
  context.realtime = createRealtime(context);
  context.realtime.io.attach(server);
  serveSockets(context);
  const metrics = METRICS_PORT ? createMetricsServer(context, server) : null;
  if (metrics) await listen(metrics, METRICS_HOST, METRICS_PORT, 'METRICS_HOST and METRICS_PORT');
  const jobs = worksJobs ? await startJobs(context) : null;
  await listen(server, HOST, PORT, 'HOST and PORT');

  return {
    context,
    port: server.address().port,
    async stop() {
      context.background.abort();
      metrics?.close().closeAllConnections();
      await Promise.all([drain(server, context.realtime.io), jobs?.stop()]);
      await context.background.settled();
      await context.db.close();
    },
  };
}

/** Runs `start` as the whole process: bad settings end it with their list, a signal stops it. */
export async function runAsProcess(start) {
  try {
    const service = await start();
    const signalled = new Promise((resolve) =>
      process.on('SIGINT', resolve).on('SIGTERM', resolve),
    );
    const { log } = service.context;
    // graphile-worker does not await marking a job done, so an outage just then would end us.
    process.on('unhandledRejection', (error) => log.failure('Unawaited work failed', error));
    log.info('Listening', { port: service.port });
    log.info('Stopping', { signal: await signalled });
    const giveUp = () => log.warn('Stopped waiting. The sweeps will finish what was under way');
    await Promise.race([service.stop(), sleep(SHUTDOWN_DEADLINE).then(giveUp)]);
    process.exit(0);
  } catch (error) {
    console.error(error instanceof SettingsError ? error.message : error);
    process.exit(1);
  }
}
