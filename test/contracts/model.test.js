import assert from 'node:assert/strict';
import { once } from 'node:events';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { ContextOverflow, createModelClient } from '../../backend/adapters/model.js';
import { TEXT_LIMITS } from '../../common/limits.js';
import { choice, DONE, frame } from '../../dev/standIns/modelServer.js';
import { serve } from '../support/http.js';

const PROMPT = { messages: [{ role: 'user', content: 'Privileged words' }], maxTokens: 500 };
const say = (content) => choice({ content });
const STOP = choice({}, 'stop');
const ECHO = { message: 'Failed on: Privileged words', code: 500 };

async function complete(t, handler, { timeouts, ...listeners } = {}) {
  const settings = { ASSISTANT_URL: `${await serve(t, handler)}/v1`, ASSISTANT_MODEL: 'counsel' };
  return createModelClient(settings, timeouts).complete(PROMPT, {
    signal: t.signal,
    onText() {},
    ...listeners,
  });
}

test('a request asks for a stream with usage, within a reply limit', async (t) => {
  let seen;
  await complete(t, async (req, res) => {
    seen = { url: req.url, ...(await json(req)) };
    res.end(say('Yes.') + STOP + DONE);
  });
  assert.deepEqual(seen, {
    url: '/v1/chat/completions',
    model: 'counsel',
    messages: PROMPT.messages,
    max_tokens: 500,
    temperature: 0.2,
    stream: true,
    stream_options: { include_usage: true },
  });
});

for (const [name, frames, expected] of [
  [
    'a first frame with null content',
    [choice({ role: 'assistant', content: null }), say('Yes.'), STOP, DONE],
  ],
  [
    'a usage frame with no choices',
    [say('Yes.'), STOP, frame({ choices: [], usage: { completion_tokens: 7 } }), DONE],
    { tokens: 7 },
  ],
  ['reasoning_content', [choice({ reasoning_content: 'Hmm' }), say('Yes.'), STOP, DONE]],
  ['reasoning', [choice({ content: '', reasoning: 'Hmm' }), say('Yes.'), STOP, DONE]],
  ['a <think> block that the template opened', [say('Hmm</think>\n\nYes.'), STOP, DONE]],
  [
    'keep-alive comments and no [DONE]',
    [': ping\n\n', 'data:\n\n', choice({ content: 'Yes.' }, 'stop')],
  ],
  ['a reply cut for length', [say('Yes.'), choice({}, 'length'), DONE], { isCutOff: true }],
]) {
  test(`the answer is read from a stream with ${name}`, async (t) => {
    const reply = await complete(t, (req, res) => res.end(frames.join('')));
    assert.deepEqual(reply, { text: 'Yes.', tokens: null, isCutOff: false, ...expected });
  });
}

test('a stream that arrives byte by byte shows no thinking and no broken letter', async (t) => {
  const stream = ['<thi', 'nk>Hmm', '</th', 'ink>', 'Да', ', ⚖️'].map(say).join('') + STOP + DONE;
  const shown = new Set();
  async function trickle(req, res) {
    for (const byte of Buffer.from(stream.replaceAll('\n', '\r\n'))) {
      res.write(Buffer.of(byte));
      await nextTurn();
    }
  }
  const { text } = await complete(t, trickle, { onText: (soFar) => shown.add(soFar) });
  assert.equal(text, 'Да, ⚖️');
  assert.deepEqual(
    [...shown].filter((soFar) => !text.startsWith(soFar)),
    [],
  );
});

for (const [name, frames, status = 200] of [
  ["llama.cpp's error frame with no [DONE]", [say('Half'), frame({ error: ECHO })]],
  ["older llama.cpp's error line", [say('Half'), STOP, `error: ${JSON.stringify(ECHO)}\n\n`, DONE]],
  ["vLLM's error frame before [DONE]", [say('Half'), STOP, frame({ error: ECHO }), DONE]],
  [
    'an error frame that is not wrapped',
    [say('Half'), STOP, frame({ object: 'error', ...ECHO }), DONE],
  ],
  ['an aborted request', [say('Half'), choice({}, 'abort'), DONE]],
  ["Ollama's silent end", [say('Half'), say('')]],
  ['[DONE] with no finish reason', [say('Half'), DONE]],
  ['an empty reply', [say(' \n'), STOP, DONE]],
  ['a reply spent on thinking', [say('<think>Hmm'), choice({}, 'length'), DONE]],
  ['a frame that is not JSON', [say('Half'), 'data: Privileged words\n\n', STOP, DONE]],
  ["a proxy's page", ['<html>Welcome</html>']],
  ['a 500', [JSON.stringify({ error: ECHO })], 500],
]) {
  test(`${name} is a failure that repeats nothing of the prompt`, async (t) => {
    await assert.rejects(
      complete(t, (req, res) => res.writeHead(status).end(frames.join(''))),
      ({ stack, cause }) => /The model server/.test(stack) && !/Privileged/.test(stack) && !cause,
    );
  });
}

for (const [name, error] of [
  ['llama.cpp', { type: 'exceed_context_size_error', n_prompt_tokens: 9000, n_ctx: 4096 }],
  ['vLLM', { message: "This model's maximum context length is 4096 tokens." }],
  ["vLLM's engine", { message: 'The prompt is longer than the maximum model length of 4096.' }],
]) {
  test(`${name}'s 400 for a long prompt is known as an overflow`, async (t) => {
    const refuse = (req, res) => res.writeHead(400).end(JSON.stringify({ error }));
    await assert.rejects(complete(t, refuse), ContextOverflow);
  });
}

for (const [name, handler, timeouts] of [
  ['before the reply', () => {}, { silence: 50, whole: 60_000 }],
  ['halfway', (req, res) => res.write(say('Half')), { silence: 50, whole: 60_000 }],
  ['overall', (req, res) => res.write(say('Half')), { silence: 60_000, whole: 50 }],
]) {
  test(`a server that takes too long ${name} times out`, (t) =>
    assert.rejects(complete(t, handler, { timeouts }), /timed out/));
}

test('a reply that ignores its limit is cut off', async (t) => {
  const reply = await complete(t, (req, res) => res.write(say('x'.repeat(200_000))));
  assert.deepEqual([reply.text.length, reply.isCutOff], [TEXT_LIMITS.assistantAnswer, true]);
});

test('stopping closes the connection, which ends the work on the server', async (t) => {
  const stop = new AbortController();
  let closed;
  function sayHalf(req, res) {
    closed = once(res, 'close');
    res.write(say('Half'));
  }
  await assert.rejects(complete(t, sayHalf, { signal: stop.signal, onText: () => stop.abort() }), {
    name: 'AbortError',
  });
  await closed;
});
