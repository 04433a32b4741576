import { isIPv4 } from 'node:net';
import { z } from 'zod';

/** A reason not to start, with each thing to fix on a line of its own. */
export class SettingsError extends Error {
  constructor(problems) {
    super(['Counselhall cannot start. Fix these settings:', ...problems].join('\n  - '));
  }
}

export function isLoopback(address) {
  const { hostname } = new URL(address);
  return (
    ['localhost', '[::1]'].includes(hostname) || (isIPv4(hostname) && hostname.startsWith('127.'))
  );
}

const setting = (hint) => z.string(`is missing: ${hint}`).trim();

const address = (protocols, hint) =>
  setting(hint).refine(
    (value) => URL.canParse(value) && protocols.some((name) => value.startsWith(`${name}://`)),
    { error: `is malformed: ${hint}`, abort: true },
  );

// fetch refuses such an address, and repeats the password in its error.
const httpAddress = (hint) =>
  address(['http', 'https'], hint).refine(
    (value) => !new URL(value).username && !new URL(value).password,
    'must not hold a user name or a password',
  );

const httpsAddress = (hint) =>
  httpAddress(hint)
    .refine(
      (value) => value.startsWith('https:') || isLoopback(value),
      'must start with https://, unless it is a loopback address',
    )
    .overwrite((value) => value.replace(/\/+$/, ''));

const count = (max, hint) =>
  setting(hint)
    .refine((value) => /^\d+$/.test(value) && Number(value) <= max, `is malformed: ${hint}`)
    .transform(Number);

const commaList = (itemPattern, hint) =>
  setting(hint)
    .transform((value) => value.split(',').map((item) => item.trim()))
    .refine((items) => items.every((item) => itemPattern.test(item)), `is malformed: ${hint}`);

const DATABASE_HINT = 'give an address such as postgresql://user:password@host/counselhall';
const SMTP_HINT = 'give an address such as smtps://user:password@mail.example.org';
const SENDER_HINT = 'give a sender such as "Counselhall <no-reply@example.org>"';
const MODEL_HINT = "give the model server's address, such as http://127.0.0.1:8080/v1";
const TURN_HINT =
  "give coturn's addresses, such as turn:turn.example.org:3478, separated by commas";
const TURN_ADDRESS = /^turns?:([\w.-]+|\[[\da-f:]+\])(:\d{1,5})?(\?transport=(udp|tcp))?$/;
const KEYS_HINT = 'give 32-byte keys in base64, separated by commas (openssl rand -base64 32)';

const environmentSchema = z.object({
  DATABASE_URL: setting(DATABASE_HINT).regex(
    /^postgres(ql)?:\/\//,
    `is malformed: ${DATABASE_HINT}`,
  ),
  HOST: z.string().trim().default('127.0.0.1'),
  PORT: count(65535, 'give a port number').default(3000),
  PUBLIC_URL: httpsAddress(
    'give the address that people use, such as https://law.example.org',
  ).refine(
    (value) => new URL(value).href === `${new URL(value).origin}/`,
    'must have no path: Counselhall is served from the root of its host',
  ),
  METRICS_HOST: z.string().trim().default('127.0.0.1'),
  METRICS_PORT: count(65535, 'give a port number').optional(),
  TRUST_PROXY: count(10, 'give the number of proxies in front, such as 1').default(0),
  SMTP_URL: address(['smtp', 'smtps'], SMTP_HINT)
    .refine((value) => new URL(value).hostname !== '', `is malformed: ${SMTP_HINT}`)
    .refine((value) => !/%(?![\da-f]{2})/i.test(value), 'is malformed: write a % as %25'),
  MAIL_FROM: setting(SENDER_HINT).regex(
    /^(?:[^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/,
    `is malformed: ${SENDER_HINT}`,
  ),
  ENCRYPTION_KEYS: commaList(/^[\w+/-]{43}=?$/, KEYS_HINT).transform((keys) =>
    keys.map((key) => Buffer.from(key, 'base64')),
  ),
  PAYMENTS_URL: httpsAddress("give the payment service's address, such as https://pay.example.org"),
  PAYMENTS_TOKEN: setting("give the payment service's bearer token"),
  PUSH_URL: httpsAddress("give gorush's address, such as https://push.example.org").optional(),
  PUSH_TOKEN: z.string().trim().optional(),
  PUSH_IOS_TOPIC: z.string().trim().default('org.counselhall.app'),
  ASSISTANT_URL: httpAddress(MODEL_HINT)
    .overwrite((value) => value.replace(/\/+$/, ''))
    .endsWith('/v1', 'must end in /v1')
    .optional(),
  ASSISTANT_MODEL: z.string().trim().optional(),
  ASSISTANT_CONTEXT_TOKENS: count(100_000_000, "give the model's context size, such as 16384")
    .refine((tokens) => tokens >= 1024, 'must be at least 1024')
    .default(4096),
  TURN_URLS: commaList(TURN_ADDRESS, TURN_HINT).optional(),
  TURN_SECRET: z.string().trim().optional(),
  TURN_POLICY: z
    .string()
    .trim()
    .pipe(z.enum(['relay', 'all'], 'is malformed: give relay or all'))
    .default('relay'),
  CURRENCY: z
    .string()
    .trim()
    .toUpperCase()
    .refine(
      (code) => Intl.supportedValuesOf('currency').includes(code),
      'is malformed: give an ISO 4217 code such as USD',
    )
    .default('USD'),
});

const settingsSchema = environmentSchema.refine(
  ({ TURN_URLS, TURN_SECRET }) => !TURN_URLS || TURN_SECRET,
  {
    path: ['TURN_SECRET'],
    error: "is missing: give coturn's static-auth-secret",
    when: () => true,
  },
);

/** The checked settings, under their own names. A blank value counts as missing. */
export function readSettings(environment) {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new SettingsError(result.error.issues.map(({ path, message }) => `${path[0]} ${message}`));
}
