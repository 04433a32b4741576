import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';

/** Stands between a server and a service, which it can make `hang()`, `drop()` or `restore()`. */
async function startRelay(target) {
  const peers = new Map();
  let mode = 'open';

  const MODES = {
    open: (socket, peer) => socket.unpipe().pipe(peer),
    hung: (socket) => socket.unpipe(),
    down: (socket) => socket.destroy(),
  };
  const switchTo = (next) => () => {
    mode = next;
    for (const [socket, peer] of peers) MODES[mode](socket, peer);
  };
  const relay = {
    connections: 0,
    hang: switchTo('hung'),
    drop: switchTo('down'),
    restore: switchTo('open'),
  };

  function link(socket, peer) {
    peers.set(socket, peer);
    socket.on('error', () => peer.destroy()).on('close', () => peers.delete(socket));
    MODES[mode](socket, peer);
  }

  const server = createServer((caller) => {
    relay.connections += 1;
    if (mode === 'down') return caller.destroy();
    const service = connect(target);
    link(caller, service);
    link(service, caller);
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return Object.assign(relay, { port: server.address().port });
}

/** A relay whose `url` takes the place of a stand-in's address. */
export async function relayTo(address) {
  const { protocol, hostname, port } = new URL(address);
  const relay = await startRelay({ host: hostname, port });
  return Object.assign(relay, { url: `${protocol}//127.0.0.1:${relay.port}` });
}

export async function relayToDatabase(connectionString) {
  const { host, port, user, password, database } = new pg.Client({ connectionString });
  const relay = await startRelay(
    host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  const login = new URLSearchParams({ user, password: password ?? '' });
  return Object.assign(relay, { url: `postgresql://127.0.0.1:${relay.port}/${database}?${login}` });
}
