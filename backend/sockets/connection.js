import { authenticate } from '../services/accounts/sessionService.js';
import { authenticatePass } from '../services/calls/ticketService.js';
import { asApiError, forbidden, notFound } from '../utils/errors.js';
import { createBacklog } from './backlog.js';
import { EVENTS } from './index.js';

function refusal({ log }, error) {
  const answer = asApiError(error);
  if (answer.status >= 500) log.failure('A socket event failed', answer);
  return { ...answer.toJSON(), status: answer.status };
}

const userOf = (context, { handshake: { auth } }) =>
  auth.callPass ? authenticatePass(context, auth.callPass) : authenticate(context, auth.token);

async function answer(context, socket, event, payload) {
  if (!Object.hasOwn(EVENTS, event)) throw notFound('There is no such event.');
  const user = await userOf(context, socket);
  if (user.onlyCallId && !event.startsWith('call:')) throw forbidden('Sign in to do this.');
  return EVENTS[event]({ context, socket, user }, payload);
}

/** Admits sockets that carry a session token or a pass to one call, and answers their events. */
export function serveSockets(context) {
  const { io } = context.realtime;

  io.use(async (socket, next) => {
    try {
      socket.data.user = await userOf(context, socket);
      next();
    } catch (error) {
      const data = refusal(context, error);
      next(Object.assign(new Error(data.error.message), { data }));
    }
  });

  io.on('connection', (socket) => {
    const { id, sessionId, onlyCallId } = socket.data.user;
    // A pass hears nothing that is sent to its holder's account.
    if (!onlyCallId) socket.join([id, sessionId]);
    // A sign-out between the check above and this join would have missed the socket.
    userOf(context, socket).catch(() => socket.disconnect(true));

    const inTurn = createBacklog(socket);
    socket.onAny((event, ...args) => {
      const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : undefined;
      inTurn(() => answer(context, socket, event, args[0]))
        .catch((error) => refusal(context, error))
        .then(acknowledge);
    });
  });
}
