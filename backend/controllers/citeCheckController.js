import { citeCheckSchema } from '../../common/schemas/citeCheck.js';
import { checkCitations } from '../services/citations/citeCheckService.js';
import { parse } from '../utils/input.js';
import { wholeList } from '../utils/paging.js';

export async function check({ context, body }, res) {
  const { text } = parse(citeCheckSchema, body);
  res.json(wholeList(await checkCitations(context, text)));
}
