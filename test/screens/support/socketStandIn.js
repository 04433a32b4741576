import { EventEmitter } from 'node:events';

/**
 * An in-process emitter in the shape of a Socket.IO client. `events` maps a name to a function
 * that returns its acknowledgement or throws a Refusal; `push` plays the server's side.
 */
export function inProcessSocket(events) {
  const socket = new EventEmitter();
  const setConnected = (connected) => {
    socket.connected = connected;
    socket.emit(connected ? 'connect' : 'disconnect');
    return socket;
  };
  return Object.assign(socket, {
    active: true,
    connected: true,
    connect: () => setConnected(true),
    disconnect: () => setConnected(false),
    timeout: () => socket,
    onAny: (listener) => socket.on('*', listener),
    push: (event, payload) => socket.emit('*', event, payload),
    async emitWithAck(event, payload) {
      try {
        return await events[event](payload);
      } catch (error) {
        if (!error.reply) throw error;
        return { ...error.reply.data, status: error.reply.status };
      }
    },
  });
}
