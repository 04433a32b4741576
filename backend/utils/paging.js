import { z } from 'zod';
import { PAGE_SIZE } from '../../common/limits.js';
import { instant, PAGE_MESSAGE } from '../../common/schemas/fields.js';
import { badField } from './errors.js';

/** Queries fetch one row more than a page holds, to learn whether another page follows. */
export const PAGE_FETCH = PAGE_SIZE + 1;

const TIME_AND_ID = z.tuple([instant(), z.guid()]);

/** The sort key of the last row that the caller has seen, or null for the first page. */
export function readCursor(page, shape = TIME_AND_ID) {
  if (!page) return null;
  try {
    return shape.parse(JSON.parse(Buffer.from(page, 'base64url').toString()));
  } catch {
    throw badField('page', PAGE_MESSAGE);
  }
}

export const writeCursor = (sortKey) => Buffer.from(JSON.stringify(sortKey)).toString('base64url');

/** `{items, next}` from up to PAGE_FETCH rows. `cursorOf` gives a row's sort key. */
export function toPage(rows, cursorOf, present = (row) => row) {
  const shown = rows.slice(0, PAGE_SIZE);
  const next = rows.length > PAGE_SIZE ? writeCursor(cursorOf(shown.at(-1))) : null;
  return { items: shown.map((row) => present(row)), next };
}

/** The items on every page of `list({page})`, which is read one page at a time. */
export async function* everyItem(list) {
  let page;
  do {
    const { items, next } = await list({ page });
    yield* items;
    page = next;
  } while (page);
}

export const wholeList = (items) => ({ items, next: null });
