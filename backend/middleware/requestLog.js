import { randomUUID } from 'node:crypto';

/** Logs the route's pattern and never the address, which can hold typed words or a signed link. */
export function logRequests(req, res, next) {
  const startedAt = performance.now();
  req.id = randomUUID();
  res.setHeader('X-Request-Id', req.id);
  res.on('finish', () =>
    req.context.log.info('Request', {
      requestId: req.id,
      method: req.method,
      route: req.route?.path,
      status: res.statusCode,
      ms: Math.round(performance.now() - startedAt),
    }),
  );
  next();
}
