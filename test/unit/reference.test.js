import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { QUEUES } from '../../backend/config/queues.js';
import { RATE_LIMITS } from '../../backend/config/rateLimits.js';
import { TEXT_LIMITS } from '../../common/limits.js';
import { formatCount } from '../../common/text.js';
import { DAY, HOUR, MINUTE } from '../../common/time.js';
import { ROOT } from '../support/processes.js';
import { NAMES } from '../support/routes.js';

const read = (...parts) => readFileSync(path.join(ROOT, ...parts), 'utf8').replace(/ +/g, ' ');

/** The routes and events in the first column. A bare `/decline` replaces the last step before it. */
const namesIn = (markdown) =>
  markdown.match(/^\| `(?:[A-Z]+,? |\w+:)[^|]+/gm).flatMap((cell) => {
    const entries = cell.split('`').filter((_, index) => index % 2);
    return entries.flatMap((entry) => {
      if (entry.startsWith('/')) return entries[0].replace(/\/[^/]+$/, entry);
      const [, methods, route] = /^(.+) (\/.+)$/.exec(entry) ?? [];
      return methods?.split(', ').map((method) => `${method} ${route}`) ?? entry;
    });
  });

const [answered, sent] = read('docs/api.md').split('## Events from the server').map(namesIn);

test('docs/api.md lists every route and event once, and no other', () => {
  assert.deepEqual(answered.sort(), NAMES);
});

test('docs/api.md lists every event that the server sends', () => {
  const services = readdirSync(path.join(ROOT, 'backend/services'), { recursive: true });
  const events = services
    .filter((file) => file.endsWith('.js'))
    .flatMap(
      (file) => read('backend/services', file).match(/(?<=')(?!node)[a-z]{3,}:[a-z]+(?=')/g) ?? [],
    );
  assert.deepEqual(new Set(sent), new Set(events));
});

test('docs/limits.md gives every rate, queue and length of text', () => {
  const page = read('docs/limits.md');
  const windows = { [15 * MINUTE]: 'in 15 minutes', [HOUR]: 'an hour', [DAY]: 'a day' };
  const rows = [
    ...Object.values(RATE_LIMITS).map(
      ({ limit, windowMs, per }) => `| ${formatCount(limit)} ${windows[windowMs]} | ${per} |`,
    ),
    ...Object.values(QUEUES).map(({ each, all }) => `| ${each} | ${all} |`),
  ];
  assert.deepEqual(
    rows.filter((row) => !page.includes(row)),
    [],
  );

  const lengths = /\| Text \|.*?\n\n/s.exec(page)[0].match(/\d+(,\d{3})*/g);
  assert.deepEqual(
    Object.entries(TEXT_LIMITS).filter(([, limit]) => !lengths.includes(formatCount(limit))),
    [],
  );
});
