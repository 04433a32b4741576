import { z } from 'zod';
import {
  deleteSession,
  findSession,
  findSessions,
  insertSession,
  lockSession,
  updateSession,
} from '../../queries/assistant/assistantSessions.js';
import { findTurns, giveUpSessionAnswers } from '../../queries/assistant/assistantTurns.js';
import { orNotFound } from '../../utils/errors.js';
import { readCursor, toPage } from '../../utils/paging.js';
import { inTransaction } from '../../utils/transaction.js';
import { lockAccount } from '../accounts/sessionService.js';
import { sessionView, turnView } from './assistantViews.js';

const found = orNotFound('This session is no longer available.');

export const announceChange = ({ realtime }, lawyerId, sessionId) =>
  realtime.emit([lawyerId], 'assistant:changed', { sessionId });

export const getSession = async (context, lawyer, id) =>
  sessionView(context, found(await findSession(context.db, lawyer.id, id)));

export const lockOwnSession = async (tx, lawyer, id) =>
  found(await lockSession(tx.db, lawyer.id, id));

export const createSession = (context, lawyer, { mode }) =>
  inTransaction(context, async (tx) => {
    await lockAccount(tx, lawyer);
    const now = tx.clock.now();
    const session = { lawyerId: lawyer.id, mode, createdAt: now, updatedAt: now };
    return sessionView(tx, await insertSession(tx.db, session));
  });

export async function listSessions(context, lawyer, { page }) {
  return toPage(
    await findSessions(context.db, lawyer.id, readCursor(page)),
    ({ updatedAt, id }) => [updatedAt, id],
    (session) => sessionView(context, session),
  );
}

export async function listTurns(context, lawyer, id, { page }) {
  await getSession(context, lawyer, id);
  return toPage(
    await findTurns(context.db, id, readCursor(page, z.tuple([z.int()]))),
    ({ position }) => [position],
    (turn) => turnView(context, turn),
  );
}

export async function renameSession(context, lawyer, id, { title }) {
  const changes = { title: context.cipher.seal(title) };
  const session = found(await updateSession(context.db, lawyer.id, id, changes));
  announceChange(context, lawyer.id, id);
  return sessionView(context, session);
}

export async function removeSession(context, lawyer, id) {
  await inTransaction(context, async (tx) => {
    await lockOwnSession(tx, lawyer, id);
    await giveUpSessionAnswers(tx.db, id);
    await deleteSession(tx.db, id);
  });
  announceChange(context, lawyer.id, id);
}
