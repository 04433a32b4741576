import { createParser } from 'eventsource-parser';
import { z } from 'zod';
import { TEXT_LIMITS } from '../../common/limits.js';
import { MINUTE, SECOND } from '../../common/time.js';

const TIMEOUTS = { silence: 90 * SECOND, whole: 15 * MINUTE };
const MAX_FRAME_CHARACTERS = 1_000_000;

/** The server refused the prompt as too long for its context. */
export class ContextOverflow extends Error {}

// Reasoning in `reasoning_content` or `reasoning` is not the answer, so it is not read.
const frameSchema = z.object({
  error: z.null().optional(),
  choices: z.array(
    z.object({
      delta: z.object({ content: z.string().nullish() }).nullish(),
      finish_reason: z.string().nullish(),
    }),
  ),
  usage: z.object({ completion_tokens: z.int32().optional() }).nullish(),
});

/** A server's own words can repeat the prompt, so they stay out of the error and the log. */
const failure = (what, words = '') =>
  /context[ _](size|length|window)|maximum model length/i.test(words)
    ? new ContextOverflow('The model server has less context than ASSISTANT_CONTEXT_TOKENS')
    : new Error(`The model server ${what}`);

function readFrame(data) {
  try {
    return frameSchema.parse(JSON.parse(data));
  } catch {
    throw failure('sent an error or an unreadable frame', data);
  }
}

/** Some chat templates open the `<think>` block themselves, so only its end arrives. */
function withoutThinking(content) {
  const text = content.split('</think>').at(-1).trim();
  return '<think>'.startsWith(text.slice(0, '<think>'.length)) ? '' : text;
}

async function readReply(body, onText) {
  const reply = { content: '', finishReason: null, tokens: null, isDone: false };
  const parser = createParser({
    maxBufferSize: MAX_FRAME_CHARACTERS,
    onEvent({ data }) {
      reply.isDone ||= data === '[DONE]';
      if (reply.isDone || data === '') return;
      const { choices, usage } = readFrame(data);
      reply.content += choices[0]?.delta?.content ?? '';
      reply.finishReason = choices[0]?.finish_reason || reply.finishReason;
      reply.tokens = usage?.completion_tokens ?? reply.tokens;
    },
    onError({ type, field, value }) {
      // Older llama.cpp reports a failure in an `error:` line, which is no part of the SSE format.
      if (field === 'error' || type === 'max-buffer-size-exceeded')
        throw failure('sent an error', value);
    },
  });

  for await (const chunk of body.pipeThrough(new TextDecoderStream())) {
    parser.feed(chunk);
    if (reply.content.length > TEXT_LIMITS.assistantAnswer) {
      return {
        content: reply.content.slice(0, TEXT_LIMITS.assistantAnswer),
        finishReason: 'length',
      };
    }
    if (reply.isDone) break;
    onText(withoutThinking(reply.content));
  }
  return reply;
}

/** A client of a chat-completions server, such as llama.cpp, vLLM or Ollama. */
export function createModelClient({ ASSISTANT_URL, ASSISTANT_MODEL }, timeouts = TIMEOUTS) {
  async function stream({ messages, maxTokens }, signal, onText) {
    const response = await fetch(`${ASSISTANT_URL}/chat/completions`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({
        model: ASSISTANT_MODEL,
        messages,
        max_tokens: maxTokens,
        temperature: 0.2,
        stream: true,
        stream_options: { include_usage: true },
      }),
      redirect: 'error',
      signal,
    });
    if (!response.ok) throw failure(`answered ${response.status}`, await response.text());

    const { content, finishReason, tokens } = await readReply(response.body, onText);
    // Ollama can end a failed stream without a word, and vLLM can finish with "abort".
    if (!['stop', 'length'].includes(finishReason)) throw failure('did not finish its reply');
    const text = withoutThinking(content);
    if (!text) throw failure('gave an empty reply');
    return { text, tokens, isCutOff: finishReason === 'length' };
  }

  return {
    /** Resolves only with a reply that has content, a finish reason and no error. */
    async complete(prompt, { signal, onText }) {
      if (!ASSISTANT_URL) throw new Error('ASSISTANT_URL is not set');
      const late = new AbortController();
      const [silence, whole] = [timeouts.silence, timeouts.whole].map((millis) =>
        setTimeout(() => late.abort(failure('timed out')), millis),
      );
      try {
        return await stream(prompt, AbortSignal.any([signal, late.signal]), (textSoFar) => {
          silence.refresh();
          onText(textSoFar);
        });
      } finally {
        [silence, whole].forEach(clearTimeout);
      }
    },
  };
}
