import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inspect } from 'node:util';
import { checkCitations } from '../../backend/services/citations/citeCheckService.js';
import { tidyParagraphs } from '../../common/text.js';
import { MINUTE } from '../../common/time.js';
import * as bad from '../support/badInput.js';
import { createClient } from '../support/factories.js';
import { ok } from '../support/http.js';
import { createAuthority } from '../support/library.js';
import { ACCESS, nameOf, WAYS_IN } from '../support/routes.js';
import { createScene } from '../support/scene.js';
import { attempt } from '../support/sending.js';
import { connectSocket, nextEvent } from '../support/sockets.js';
import { validRequest } from '../support/validRequests.js';
import { useWorld } from '../support/world.js';

const world = useWorld({ environment: { TRUST_PROXY: '1' } });

// Node refuses an address of more than 16 KB itself, before the app sees it.
const ADDRESS_TOO_LONG = 431;

/** Changes to a valid request, each of which spoils it in one way. */
function changesTo({ event, method, path, input, file }, way, isList) {
  let seed = WAYS_IN.indexOf(way) * 100;
  const some = (count, key, arbitrary) =>
    bad.sample(arbitrary, count, (seed += 1)).map((value) => ({ [key]: value }));
  const oddPath = bad.oddText.map((text) =>
    path.replace(/[\w-]{36,}/, text === '%' ? text : encodeURIComponent(text.toWellFormed())),
  );
  return [
    ...bad.fieldsIn(input).map((field) => some(5, 'input', bad.spoiled(input, field))),
    some(2, 'input', bad.misshapen(input)),
    !event && some(1, 'headers', bad.oddHeaders),
    /^P/.test(method) && !file && some(1, 'input', bad.brokenJson),
    way.includes('/:') && some(2, 'path', oddPath),
    isList && bad.forgedPages(seed).map((page) => ({ input: { ...input, page } })),
    file && bad.brokenForms(file).map((form) => ({ file: null, input: form })),
    file && some(3, 'file', bad.damaged(file)),
  ].flatMap((changes) => changes || []);
}

function faultIn({ status, body }) {
  if (!(status < 500))
    return `${status} ${world.logLines.findLast((line) => /"stack"/.test(line))}`;
  if (status < 400 || status === ADDRESS_TOO_LONG) return null;
  const { code, message } = body.error ?? {};
  // These open zod's own messages, which are for programmers.
  const isFitToShow = code && message && !/^(Invalid|Too big|Too small|Unrecognized)/.test(message);
  return isFitToShow ? null : `${status} ${JSON.stringify(body)}`;
}

test(
  'every route and event takes or clearly refuses a spoiled request',
  { timeout: 20 * MINUTE },
  async (t) => {
    const scene = await createScene(t, world);
    const faults = [];
    for (const way of WAYS_IN) {
      const role = ['client', 'lawyer', 'moderator'].find(
        (each) => ACCESS[nameOf(way)][each] === 'ok',
      );
      const request = validRequest(way, scene);
      async function send(change) {
        const reply = await attempt(t, world, scene[role], { ...request, ...change });
        if (reply.status === 429) await world.query('DELETE FROM rate_limits');
        return reply;
      }
      const isList = 'next' in (await ok(send()));
      for (const change of changesTo(request, way, isList)) {
        const fault = await send(change).then(faultIn, (error) => inspect(error));
        if (!fault) continue;
        faults.push(
          `${way} ${inspect(change, { maxStringLength: 200, maxArrayLength: 5, breakLength: Infinity })} ${fault}`,
        );
        break;
      }
    }
    assert.equal(faults.length, 0, faults.join('\n'));
  },
);

test('a cite check of any jumble points only at words that are in it', async () => {
  const texts = bad.sample(bad.jumble, 300);
  await createAuthority(world, { citation: '347 U.S. 483', text: tidyParagraphs(texts.join('')) });
  let found = 0;
  for (const text of texts) {
    for (const citation of await checkCitations(world.context, text)) {
      assert.equal(text.slice(citation.start, citation.end), citation.text);
      assert.ok(citation.quotations.every(({ start, end }) => start < end && end <= text.length));
      found += 1;
    }
  }
  assert.ok(found > 0);
});

test('a socket with odd credentials is refused', async (t) => {
  for (const secret of [null, 7, [], { toString: 1 }, '\0', '\ud800', 'x'.repeat(100_000)]) {
    for (const auth of [{ token: secret }, { callPass: secret }])
      await assert.rejects(
        connectSocket(t, world, {}, { auth }),
        ({ data }) => data.status === 401,
      );
  }
});

test('frames that no Socket.IO client would send harm only their own socket', async (t) => {
  const client = await createClient(world);
  const deep = `${'['.repeat(100_000)}${']'.repeat(100_000)}`;
  const names = ['7', '{}', 'null', '"error"', '"disconnect"', '"__proto__"', '"deliver"'];
  for (const frame of [
    ...['', '9', '2', '2[', '2[]', '2{}', '0{}', '0/other,', '31[]', '4{}', '5999999-["a"]'],
    ...names.map((name) => `29[${name},{}]`),
    `29["message:send",{"body":${deep}}]`,
    Buffer.of(0),
  ]) {
    const socket = await connectSocket(t, world, client);
    const closed = nextEvent(socket, 'disconnect');
    socket.io.engine.write(frame);
    const reply = socket.emitWithAck('message:read', {});
    await reply.then(
      ({ status }) => assert.equal(status, 400),
      () => closed,
    );
  }
  await ok(client.get('/me'));
});
