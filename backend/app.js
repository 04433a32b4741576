import express from 'express';
import { answerError, answerUnknownRoute } from './middleware/errors.js';
import { createLimiters } from './middleware/rateLimit.js';
import { logRequests } from './middleware/requestLog.js';
import { apiHeaders, securityHeaders } from './middleware/security.js';
import apiRoutes from './routes/index.js';

/** The Express app for a context. `web` answers whatever is not under /api. */
export function createApp(context, web) {
  const app = express();
  app.set('trust proxy', context.settings.TRUST_PROXY);
  app.set('etag', false);
  app.request.context = context;
  app.locals.limiters = createLimiters(context);

  app.use(logRequests, securityHeaders(context.settings));
  app.use(
    '/api',
    apiHeaders(context.settings),

    apiRoutes,
    answerUnknownRoute,
  );
  if (web) app.use(web);
  app.use(answerUnknownRoute, answerError);
  return app;
}
