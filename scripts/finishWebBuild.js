// Adds what `expo export` leaves out: the service worker, and compressed copies of the files.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';

const [EXPORT] = process.argv.slice(2);

const ENCODINGS = {
  br: (bytes) =>
    promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } }),
  gz: (bytes) => promisify(gzip)(bytes, { level: 9 }),
};

await generateSW({
  globDirectory: EXPORT,
  globPatterns: ['index.html', 'favicon.ico', '_expo/**/*.{js,css}'],
  dontCacheBustURLsMatching: /^_expo\//,
  maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
  swDest: path.join(EXPORT, 'service-worker.js'),
  inlineWorkboxRuntime: true,
  sourcemap: false,
  skipWaiting: true,
  clientsClaim: true,
  // A page comes from the network when it can, so the first reload after a release shows it.
  // It is never cached by itself: only the precached one is sure to match the cached scripts.
  directoryIndex: null,
  runtimeCaching: [
    {
      urlPattern: ({ request, url }) =>
        request.mode === 'navigate' && !url.pathname.startsWith('/api/'),
      handler: 'NetworkFirst',
      options: {
        networkTimeoutSeconds: 4,
        plugins: [{ cacheWillUpdate: () => null }],
        precacheFallback: { fallbackURL: '/index.html' },
      },
    },
  ],
});

const files = (await readdir(EXPORT, { recursive: true })).filter((file) =>
  /\.(js|css)$/.test(file),
);
await Promise.all(
  files.flatMap((file) =>
    Object.entries(ENCODINGS).map(async ([extension, compress]) => {
      const source = path.join(EXPORT, file);
      await writeFile(`${source}.${extension}`, await compress(await readFile(source)));
    }),
  ),
);
