import { z } from 'zod';
import { filter, line } from '../../common/schemas/fields.js';
import { badInput } from './errors.js';

const idempotencySchema = z.object({ idempotencyKey: filter(line(255)) });

/** The input as `schema` reads it, or a 400 that names each field at fault. */
export function parse(schema, input) {
  const result = schema.safeParse(input ?? {});
  if (result.success) return result.data;

  const fields = {};
  for (const { path, message } of result.error.issues) {
    if (path.length === 0) throw badInput('Send a JSON object.');
    fields[path[0]] ??= message;
  }
  throw badInput(Object.values(fields)[0], { fields });
}

/** A body that may be sent again after a lost reply, with its `idempotencyKey` if it has one. */
export const parseRepeatable = (schema, body, headers) => ({
  ...parse(schema, body),
  ...parse(idempotencySchema, { idempotencyKey: headers['idempotency-key'] }),
});

/** A search takes its fields from the address, or from the body at `POST …/query`. */
export const parseSearch = (schema, req) =>
  parse(schema, req.method === 'POST' ? req.body : req.query);
