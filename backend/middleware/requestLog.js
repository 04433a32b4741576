import { randomUUID } from 'node:crypto';

/** Logs the route's pattern and never the address, which can hold typed words or a signed link. */
export function logRequests(req, res, next) {
  const startedAt = performance.now();
  const requestId = randomUUID();
  const log = req.context.log.child({ requestId });
  req.context = { ...req.context, log };
  res.setHeader('X-Request-Id', requestId);
  res.on('close', () =>
    log.info(res.writableEnded ? 'Request' : 'Request cut short', {
      method: req.method,
      route: req.route?.path,
      status: res.headersSent ? res.statusCode : undefined,
      ms: Math.round(performance.now() - startedAt),
    }),
  );
  next();
}
