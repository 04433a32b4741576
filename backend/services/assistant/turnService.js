import { draftRequest, draftTitle } from '../../../common/drafts.js';
import { TEXT_LIMITS } from '../../../common/limits.js';
import { tidyLine } from '../../../common/text.js';
import { updateSession } from '../../queries/assistant/assistantSessions.js';
import {
  deleteExchange,
  findAnswer,
  findAnsweredExchanges,
  findLastExchange,
  giveUpAnswer,
  insertTurn,
  updateTurn,
} from '../../queries/assistant/assistantTurns.js';
import { badField, conflict, notFound, unavailable } from '../../utils/errors.js';
import { inTransaction } from '../../utils/transaction.js';
import { readDocument } from '../documents/documentService.js';
import { reserveTurn } from './allowanceService.js';
import { writeAnswer } from './answerWriter.js';
import { turnView } from './assistantViews.js';
import { checkedAnswer } from './evidence.js';
import { fitsContext } from './prompt.js';
import { announceChange, getSession, lockOwnSession } from './sessionService.js';
import { estimateTokens } from './tokens.js';

const MAX_HISTORY = 30;

function titleFor({ form, text }) {
  const characters = Array.from(tidyLine(form ? draftTitle(form) : text));
  if (characters.length > TEXT_LIMITS.sessionTitle)
    characters.splice(TEXT_LIMITS.sessionTitle - 1, Infinity, '…');
  return characters.join('');
}

/** Everything that an answer is written from. `history` runs from the newest exchange back. */
async function gatherRequest(context, lawyer, sessionId, input) {
  const session = await getSession(context, lawyer, sessionId);
  const form = input.draft;
  const mode = form ? 'draft' : (input.mode ?? session.mode);
  const documentId = input.documentId ?? (mode === 'review' ? session.documentId : null);
  const exchanges = form ? [] : await findAnsweredExchanges(context.db, sessionId, MAX_HISTORY);
  const history = exchanges.map(({ question, answer }) => ({
    question: context.cipher.open(question),
    answer: context.cipher.open(answer),
  }));
  const isRevision = mode === 'draft' && exchanges[0]?.mode === 'draft';
  return {
    lawyer,
    session,
    mode,
    form,
    text: form ? draftRequest(form) : input.text,
    document: documentId && (await readDocument(context, lawyer, documentId)),
    currentDraft: isRevision ? history[0].answer : null,
    history: isRevision ? [] : history,
  };
}

async function storeQuestion(tx, request) {
  const { lawyer, session, mode, text, form, document } = request;
  const now = tx.clock.now();
  const { title } = await lockOwnSession(tx, lawyer, session.id);
  await reserveTurn(tx, lawyer, now);

  const last = await findLastExchange(tx.db, session.id);
  const isRetry = last?.status === 'failed' && tx.cipher.open(last.question) === text;
  if (isRetry) await deleteExchange(tx.db, last.questionId);

  await updateSession(tx.db, lawyer.id, session.id, {
    title: title ?? tx.cipher.seal(titleFor(request)),
    documentId: document?.id,
    draft: tx.cipher.sealJson(form),
    updatedAt: now,
  });
  const shared = { sessionId: session.id, mode, attachmentId: document?.id, createdAt: now };
  const question = await insertTurn(tx.db, {
    ...shared,
    role: 'user',
    status: 'complete',
    content: tx.cipher.seal(text),
    details: tx.cipher.sealJson(form && { draft: form }),
    tokens: estimateTokens(text),
  });
  return insertTurn(tx.db, {
    ...shared,
    role: 'assistant',
    questionId: question.id,
    status: 'writing',
    content: tx.cipher.seal(''),
    heardAt: now,
  });
}

async function findOwnAnswer({ db }, lawyer, id) {
  const answer = await findAnswer(db, lawyer.id, id);
  if (!answer) throw notFound('This answer is no longer available.');
  return answer;
}

const readAnswer = async (context, lawyer, id) =>
  turnView(context, await findOwnAnswer(context, lawyer, id));

/** Gives the finished answer or, without `wait`, the one that has just been started. */
export async function takeTurn(context, lawyer, sessionId, { wait, ...input }) {
  const request = await gatherRequest(context, lawyer, sessionId, input);
  if (!fitsContext(request, context.settings.ASSISTANT_CONTEXT_TOKENS)) {
    throw badField(
      'text',
      request.currentDraft
        ? 'The draft and your request are too long for this model. Edit the draft yourself instead.'
        : 'This is too long for the model to read. Shorten it.',
    );
  }
  const started = await inTransaction(context, (tx) => storeQuestion(tx, request));
  announceChange(context, lawyer.id, sessionId);

  const written = context.background.run((abort) => writeAnswer(context, request, started, abort));
  if (!wait) return turnView(context, started);
  await written;
  const answer = await readAnswer(context, lawyer, started.id);
  if (['failed', 'writing'].includes(answer.status))
    throw unavailable('Assistant unavailable, retry');
  return answer;
}

/** Keeps what has been written. The process that writes it finds out at its next save. */
export async function stopAnswer(context, lawyer, id) {
  const { status, content, details, sessionId } = await findOwnAnswer(context, lawyer, id);
  if (status === 'writing') {
    const text = context.cipher.open(content);
    const checked = await checkedAnswer(context, lawyer, text, context.cipher.openJson(details));
    await giveUpAnswer(context.db, id, { ...checked, status: 'stopped' });
    announceChange(context, lawyer.id, sessionId);
  }
  return readAnswer(context, lawyer, id);
}

export async function editDraft(context, lawyer, id, { content }) {
  const { mode, details, sessionId } = await findOwnAnswer(context, lawyer, id);
  if (mode !== 'draft') throw conflict('Only a draft can be edited.');
  const basis = { ...context.cipher.openJson(details), isEdited: true };
  const changes = { ...(await checkedAnswer(context, lawyer, content, basis)), status: 'complete' };
  if (!(await updateTurn(context.db, id, ['complete', 'cut_off', 'stopped'], changes)))
    throw conflict('This draft has not been written yet.');
  announceChange(context, lawyer.id, sessionId);
  return readAnswer(context, lawyer, id);
}
