import { createServer } from 'node:http';
import express from 'express';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import { SECOND } from '../common/time.js';
import { findBacklogs } from './queries/operations/backlogs.js';

/** A server of its own for Prometheus, so that the proxy in front of `apiServer` cannot reach it. */
export function createMetricsServer({ db, clock, log, realtime }, apiServer) {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const add = (Metric, name, help, labelNames = []) =>
    new Metric({ name: `counselhall_${name}`, help, labelNames, registers: [registry] });

  const requests = add(Histogram, 'request_seconds', 'Time to answer', [
    'method',
    'route',
    'status',
  ]);
  const failures = add(Counter, 'failures_total', 'Errors logged', ['message']);
  const sockets = add(Gauge, 'sockets', 'Connected sockets');
  const pool = add(Gauge, 'database_pool', 'Connections, and callers waiting for one', ['state']);
  const isUp = add(Gauge, 'database_up', 'Whether the database answered this scrape');
  const backlog = add(Gauge, 'backlog', 'Work that is waiting', ['kind']);
  const backlogAge = add(Gauge, 'backlog_age_seconds', 'Age of the oldest waiting work', ['kind']);

  log.onFailure((message) => failures.inc({ message }));
  apiServer.prependListener('request', (req, res) => {
    const finish = requests.startTimer({ method: req.method });
    res.on('finish', () => finish({ route: req.route?.path ?? 'other', status: res.statusCode }));
  });

  async function readGauges() {
    sockets.set(realtime.io.engine.clientsCount);
    pool.set({ state: 'busy' }, db.pool.totalCount - db.pool.idleCount);
    pool.set({ state: 'idle' }, db.pool.idleCount);
    pool.set({ state: 'waiting' }, db.pool.waitingCount);

    const backlogs = await findBacklogs(db).catch(() => null);
    isUp.set(backlogs ? 1 : 0);
    for (const { kind, count, since } of backlogs ?? []) {
      backlog.set({ kind }, count);
      backlogAge.set({ kind }, since ? (clock.now() - since) / SECOND : 0);
    }
  }

  return createServer(
    express().get('/metrics', async (req, res) => {
      await readGauges();
      res.type(registry.contentType).end(await registry.metrics());
    }),
  );
}
