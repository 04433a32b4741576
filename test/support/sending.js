import { fileForm } from './http.js';
import { connectSocket } from './sockets.js';
import { undoing } from './undoing.js';

const asText = (value) => (typeof value === 'string' ? value : JSON.stringify(value));

const queryString = (input) =>
  new URLSearchParams(
    Object.entries(input ?? {})
      .filter(([, value]) => value !== undefined)
      .flatMap(([name, value]) => [value].flat().map((each) => [name, asText(each)])),
  );

async function prepareEvent(t, world, person, { event, input }) {
  const socket = await connectSocket(t, world, person).catch((refusal) => refusal);
  if (socket instanceof Error) return () => ({ status: socket.data.status, body: socket.data });
  // A signal is taken only from the socket that has joined.
  if (event === 'call:signal') await socket.emitWithAck('call:join', input);
  return async () => {
    const body = await socket.emitWithAck(event, input);
    socket.disconnect();
    return { status: body.error ? body.status : 200, body };
  };
}

function call(person, { method, path, input, file, headers }) {
  const send = person[method.toLowerCase()];
  return ['GET', 'DELETE'].includes(method)
    ? send(`${path}?${queryString(input)}`, undefined, headers)
    : send(path, file ? fileForm(file, 'Lease') : input, headers);
}

/** Connects if need be, and gives a function that only sends. */
export const prepare = async (t, world, person, request) =>
  request.event ? prepareEvent(t, world, person, request) : () => call(person, request);

/** The `{status, body}` that `person` gets for a request or event, which leaves nothing stored. */
export const attempt = (t, world, person, request) =>
  undoing(world, () => prepare(t, world, person, request).then((send) => send()));
