import { parse } from '../utils/input.js';

/** An event's handler, which calls `service(context, user, input, socketId)`. */
export const handle =
  (schema, service) =>
  ({ context, user, socket }, payload) =>
    service(context, user, parse(schema, payload), socket.id);
