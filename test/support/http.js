import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

/** A free port below the range that the system hands to outgoing connections. */
export async function freePort() {
  const port = randomInt(11_000, 32_000);
  const probe = createServer().listen(port, '127.0.0.1');
  try {
    await once(probe, 'listening');
  } catch {
    return freePort();
  }
  await once(probe.close(), 'close');
  return port;
}

/** Answers with `handler` on loopback until test `t` ends. Gives the address. */
export async function serve(t, handler) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  t.after(() => server.close().closeAllConnections());
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}

/** Calls the API as the holder of `token`. Each method resolves with `{status, body, headers}`. */
export function createCaller(url, token) {
  const send = (method) => async (path, body, headers) => {
    const isJson = body !== undefined && !(body instanceof FormData || body instanceof Blob);
    const response = await fetch(`${url}/api${path}`, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...headers,
      },
    });
    const hasJson = response.headers.get('Content-Type')?.includes('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: hasJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  };
  return {
    token,
    get: send('GET'),
    post: send('POST'),
    put: send('PUT'),
    patch: send('PATCH'),
    delete: send('DELETE'),
  };
}

export function fileForm(bytes, name) {
  const form = new FormData();
  form.append('file', new Blob([bytes]), name);
  return form;
}

/** The body of a reply that must have succeeded. */
export async function ok(reply) {
  const { status, body } = await reply;
  assert.ok(status < 300, `${status} ${JSON.stringify(body)}`);
  return body;
}

/** The error of a reply that must have been refused with `status`. */
export async function refused(status, reply) {
  const answer = await reply;
  assert.equal(answer.status, status, JSON.stringify(answer.body));
  assert.ok(answer.body.error.code && answer.body.error.message);
  return answer.body.error;
}

/** The items on every page of a list. */
export async function allPages(caller, path) {
  const items = [];
  let page = '';
  do {
    const list = await ok(caller.get(`${path}${path.includes('?') ? '&' : '?'}page=${page}`));
    items.push(...list.items);
    page = list.next;
  } while (page);
  return items;
}

/** Repeats `check` until it stops throwing, for work that another process does in its own time. */
export async function eventually(check, timeout = 30_000) {
  const deadline = Date.now() + timeout;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(50);
    }
  }
}
