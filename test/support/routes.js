import { readFileSync } from 'node:fs';
import api from '../../backend/routes/index.js';
import { EVENTS } from '../../backend/sockets/index.js';

const routesOf = ({ stack }) =>
  stack.flatMap(({ route, handle }) => {
    if (!route) return handle.stack ? routesOf(handle) : [];
    return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`);
  });

/** Every route, as "GET /me", and every socket event that the server answers. */
export const WAYS_IN = [...routesOf(api), ...Object.keys(EVENTS)];

export const isEvent = (way) => !way.includes(' ');

/** Both forms of a search go by the name of the first. */
export const nameOf = (way) => way.replace(/^POST (.+)\/query$/, 'GET $1');

export const NAMES = [...new Set(WAYS_IN.map(nameOf))].sort();

const [[, ...people], ...rows] = readFileSync(
  new URL('../fixtures/access.txt', import.meta.url),
  'utf8',
)
  .match(/^[^#\s].*/gm)
  .map((line) => line.split(/ {2,}/));

export const PEOPLE = people;

/** `ACCESS[name][person]` is "ok" or the status of the refusal. */
export const ACCESS = Object.fromEntries(
  rows.map(([name, ...cells]) => [
    name,
    Object.fromEntries(people.map((person, index) => [person, cells[index]])),
  ]),
);
