import { once } from 'node:events';
import { createServer } from 'node:http';
import { SECOND } from '../common/time.js';
import { createRealtime } from './adapters/realtime.js';
import { createApp } from './app.js';
import { SettingsError } from './config/settings.js';
import { openContext } from './context.js';
import { startJobs } from './jobs/runner.js';
import { serveSockets } from './sockets/connection.js';

const SHUTDOWN_GRACE = 20 * SECOND;

async function listen(server, { HOST, PORT }) {
  try {
    await once(server.listen(PORT, HOST), 'listening');
  } catch (error) {
    throw new SettingsError([`HOST and PORT: cannot listen on ${HOST}:${PORT} (${error.code})`]);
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
export async function startService({ settings, adapters, web, worksJobs = true }) {
  const context = await openContext(settings, adapters);
  const server = createServer(createApp(context, web));
  // Longer than a proxy's idle time-out, so that the proxy never reuses a closing connection.
  server.keepAliveTimeout = 75 * SECOND;
  context.realtime = createRealtime(context);
  context.realtime.io.attach(server);
  serveSockets(context);
  await listen(server, settings);
  const jobs = worksJobs ? await startJobs(context) : null;

  return {
    context,
    port: server.address().port,
    async stop() {
      context.background.abort();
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
    service.context.log.info('Listening', { port: service.port });
    await signalled;
    await service.stop();
    process.exit(0);
  } catch (error) {
    console.error(error instanceof SettingsError ? error.message : error);
    process.exit(1);
  }
}
