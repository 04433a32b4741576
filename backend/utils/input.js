import { badInput } from './errors.js';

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

/** A search takes its fields from the address, or from the body at `POST …/query`. */
export const parseSearch = (schema, req) =>
  parse(schema, req.method === 'POST' ? req.body : req.query);
