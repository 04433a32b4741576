import calls from './calls.js';
import messages from './messages.js';

/** Each event's handler: `({context, user, socket}, payload)` gives what is acknowledged. */
export const EVENTS = {
  ...calls,
  ...messages,
};
