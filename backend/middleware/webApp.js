import { readFile } from 'node:fs/promises';
import path from 'node:path';
import express from 'express';
import servePrecompressed from 'express-static-gzip';
import { notFound } from '../utils/errors.js';
import { allowStylesOf } from './security.js';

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
  router.get('/{*screen}', async (req, res, next) => {
    if (path.extname(req.path) && req.path !== '/index.html') return next();
    const page = await readFile(path.join(root, 'index.html'), 'utf8').catch((error) => {
      throw error.code === 'ENOENT'
        ? notFound('The web app is not built. Run "npm run build".')
        : error;
    });
    allowStylesOf(page, res);
    res.set('Cache-Control', 'max-age=0').send(page);
  });
  router.use(express.static(root, { index: false }));
  return router;
}
