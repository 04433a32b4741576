import { pageSchema } from '../../common/schemas/fields.js';
import { librarySearchSchema } from '../../common/schemas/library.js';
import {
  describeLibrary,
  getAuthority,
  listCited,
  listCiting,
} from '../services/library/authorityService.js';
import { searchLibrary } from '../services/library/librarySearchService.js';
import { parse, parseSearch } from '../utils/input.js';

export async function summary({ context }, res) {
  res.json(await describeLibrary(context));
}

export async function search(req, res) {
  res.json(await searchLibrary(req.context, parseSearch(librarySearchSchema, req)));
}

export async function authority({ context, params }, res) {
  res.json(await getAuthority(context, params.id));
}

export async function cites({ context, params, query }, res) {
  res.json(await listCited(context, params.id, parse(pageSchema, query)));
}

export async function citedBy({ context, params, query }, res) {
  res.json(await listCiting(context, params.id, parse(pageSchema, query)));
}
