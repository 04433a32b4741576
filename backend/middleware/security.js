import { createHash } from 'node:crypto';
import cors from 'cors';
import helmet from 'helmet';

const PERMISSIONS_POLICY = [
  ...['camera', 'microphone', 'display-capture', 'geolocation'].map((name) => `${name}=(self)`),
  ...['accelerometer', 'gyroscope', 'midi', 'payment', 'usb'].map((name) => `${name}=()`),
].join(', ');

// expo-image adds one fixed style sheet. If an upgrade changes it, the browser tests print its hash.
const EXPO_IMAGE_STYLE_HASH = 'Rpmxwltlfme8WzVMuwiKY7VgrlVoM5dc8GMiTqaLo3M=';

const setHeader = (name, value) => (req, res, next) => {
  res.setHeader(name, value);
  next();
};

export const securityHeaders = ({ PUBLIC_URL }) => [
  setHeader('Permissions-Policy', PERMISSIONS_POLICY),
  helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        connectSrc: ["'self'", 'blob:', PUBLIC_URL.replace(/^http/, 'ws')],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        objectSrc: ["'none'"],
      },
    },
    crossOriginResourcePolicy: { policy: 'same-site' },
    strictTransportSecurity: PUBLIC_URL.startsWith('https:'),
  }),
];

/** Widens the reply's policy to the style elements of `page`, by their hashes. */
export function allowStylesOf(page, res) {
  const hashes = [...page.matchAll(/<style[^>]*>([^<]*)/g)]
    .map(([, css]) => createHash('sha256').update(css.replaceAll('\r\n', '\n')).digest('base64'))
    .concat(EXPO_IMAGE_STYLE_HASH)
    .map((hash) => `'sha256-${hash}'`);
  const policy = res.get('Content-Security-Policy');
  res.set('Content-Security-Policy', `${policy};style-src 'self' ${hashes.join(' ')}`);
}

export const apiHeaders = ({ PUBLIC_URL }) => [
  cors({ origin: PUBLIC_URL, exposedHeaders: ['Content-Disposition'], maxAge: 600 }),
  setHeader('Cache-Control', 'no-store'),
];
