import { z } from 'zod';
import { calendarDate } from '../../../common/schemas/fields.js';
import * as authorities from '../../queries/library/authorities.js';
import { orNotFound } from '../../utils/errors.js';
import { readCursor, toPage } from '../../utils/paging.js';

const PASSAGE_AND_ID = z.tuple([z.int32(), z.guid()]);
const DATE_AND_ID = z.tuple([calendarDate, z.guid()]);

const found = orNotFound('This authority is not in the library.');

const pageOf = (rows) =>
  toPage(
    rows,
    ({ sortKey, id }) => [sortKey, id],
    ({ sortKey, ...heading }) => heading,
  );

export const describeLibrary = ({ db }) => authorities.describeLibrary(db);

export const getAuthority = async ({ db }, id) => found(await authorities.findAuthority(db, id));

export async function listCited({ db }, id, { page }) {
  found(await authorities.findAuthorityKey(db, id));
  return pageOf(await authorities.listCited(db, id, readCursor(page, PASSAGE_AND_ID)));
}

export async function listCiting({ db }, id, { page }) {
  const { citationKey } = found(await authorities.findAuthorityKey(db, id));
  return pageOf(await authorities.listCiting(db, citationKey, readCursor(page, DATE_AND_ID)));
}
