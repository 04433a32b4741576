import { withEveryBlank } from '../../../common/drafts.js';
import { before, MINUTE } from '../../../common/time.js';
import { ContextOverflow } from '../../adapters/model.js';
import {
  giveUpAnswer,
  giveUpSilentAnswers,
  updateTurn,
} from '../../queries/assistant/assistantTurns.js';
import { checkedAnswer, sourcesFor } from './evidence.js';
import { headingsOf, withoutMarkdown } from './markdown.js';
import { reportProgress } from './progress.js';
import { buildPrompt } from './prompt.js';
import { announceChange } from './sessionService.js';

const PRESUMED_DEAD_AFTER = MINUTE;

// Half an answer was never checked, so none of it is kept.
const asFailed = ({ cipher }) => ({ status: 'failed', content: cipher.seal(''), details: null });

async function compose(context, request, id, listeners) {
  const save = (changes) => updateTurn(context.db, id, ['writing'], changes);
  const sources = await sourcesFor(context, request, listeners.signal);

  async function ask(contextTokens) {
    const { basis, ...prompt } = buildPrompt(request, sources, contextTokens);
    await save({ details: context.cipher.sealJson(basis) });
    return { basis, ...(await context.model.complete(prompt, listeners)) };
  }

  const contextTokens = context.settings.ASSISTANT_CONTEXT_TOKENS;
  const reply = await ask(contextTokens).catch((error) => {
    if (!(error instanceof ContextOverflow)) throw error;
    // The same prompt would be refused on every retry.
    context.log.warn(error.message);
    return ask(contextTokens / 2);
  });

  const plain = withoutMarkdown(reply.text);
  if (!plain) throw new Error('The model wrote nothing but markup');
  const text = request.form ? withEveryBlank(plain, request.form) : plain;
  const basis = { ...reply.basis, headings: headingsOf(reply.text) };
  await save({
    ...(await checkedAnswer(context, request.lawyer, text, basis)),
    ...(reply.tokens > 0 && { tokens: reply.tokens }),
    status: reply.isCutOff ? 'cut_off' : 'complete',
  });
}

/** Writes a reserved answer to its end, or gives its turn back. It never rejects. */
export async function writeAnswer(context, request, answer, abort) {
  const { lawyer } = request;
  const logFailure = (error) => context.log.failure('An answer failed', error, { id: answer.id });
  const progress = reportProgress(context, lawyer, answer, () => abort.abort());
  try {
    await compose(context, request, answer.id, { signal: abort.signal, onText: progress.update });
  } catch (error) {
    if (!abort.signal.aborted) logFailure(error);
    await giveUpAnswer(context.db, answer.id, asFailed(context)).catch(logFailure);
  }
  progress.end();
  announceChange(context, lawyer.id, answer.sessionId);
}

/** Gives back the turns that were reserved by a process that has died. */
export async function failAbandonedAnswers(context) {
  const silentSince = before(context.clock.now(), PRESUMED_DEAD_AFTER);
  const abandoned = await giveUpSilentAnswers(context.db, silentSince, asFailed(context));
  for (const { lawyerId, sessionId } of abandoned) announceChange(context, lawyerId, sessionId);
}
