import { parse } from '../utils/input.js';

/** A handler that answers with `service(context, user, id, input)`. `schema` reads the body, if any. */
export const answerWith =
  (service, schema) =>
  async ({ context, user, params, body }, res) =>
    res.json(await service(context, user, params.id, schema && parse(schema, body)));
