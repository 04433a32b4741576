import path from 'node:path';
import express from 'express';
import servePrecompressed from 'express-static-gzip';
import { notFound } from '../utils/errors.js';

const HASHED_FOLDERS = ['_expo', 'assets'];

/** Serves the web export. Every screen's address gets the one page, which then routes itself. */
export function serveWebApp(root) {
  const router = express.Router();
  for (const folder of HASHED_FOLDERS) {
    router.use(
      `/${folder}`,
      servePrecompressed(path.join(root, folder), {
        enableBrotli: true,
        orderPreference: ['br'],
        serveStatic: { immutable: true, maxAge: '1y' },
      }),
    );
  }
  router.use(express.static(root, { index: false }));
  router.get('/{*screen}', (req, res, next) => {
    if (path.extname(req.path)) return next();
    res.sendFile('index.html', { root }, (error) => {
      if (error?.code === 'ENOENT')
        next(notFound('The web app is not built. Run "npm run build".'));
      else if (error && !res.headersSent) next(error);
    });
  });
  return router;
}
