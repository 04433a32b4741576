import cors from 'cors';
import helmet from 'helmet';

export const securityHeaders = ({ PUBLIC_URL }) =>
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
        // React Native for Web writes its style sheet at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
      },
    },
    crossOriginResourcePolicy: { policy: 'same-site' },
    strictTransportSecurity: PUBLIC_URL.startsWith('https:'),
  });

function forbidCaching(req, res, next) {
  res.setHeader('Cache-Control', 'no-store');
  next();
}

export const apiHeaders = ({ PUBLIC_URL }) => [
  cors({ origin: PUBLIC_URL, exposedHeaders: ['Content-Disposition'], maxAge: 600 }),
  forbidCaching,
];
