import { parse } from '../utils/input.js';

/** A handler that calls `service(context, user, input, socketId)` for whom `guard` admits. */
export const handle =
  (guard, schema, service) =>
  ({ context, user, socket }, payload) => {
    guard.check(user);
    return service(context, user, parse(schema, payload), socket.id);
  };
