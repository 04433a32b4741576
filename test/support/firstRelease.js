import { createHash } from 'node:crypto';

/** A database as the first release left it, and what that release's API showed of it. */
export const FIRST_RELEASE = {
  dump: new URL('../fixtures/first-release.sql', import.meta.url),
  record: new URL('../fixtures/first-release.json', import.meta.url),
  key: createHash('sha256').update('counselhall first release').digest('base64'),
};
