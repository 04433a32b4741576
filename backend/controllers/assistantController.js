import {
  editedDraftSchema,
  newSessionSchema,
  sessionTitleSchema,
  turnSchema,
} from '../../common/schemas/assistant.js';
import { pageSchema } from '../../common/schemas/fields.js';
import { getAllowance } from '../services/assistant/allowanceService.js';
import * as sessions from '../services/assistant/sessionService.js';
import { editDraft, stopAnswer, takeTurn } from '../services/assistant/turnService.js';
import { parse } from '../utils/input.js';

export async function allowance({ context, user }, res) {
  res.json(await getAllowance(context, user));
}

export async function create({ context, user, body }, res) {
  res.status(201).json(await sessions.createSession(context, user, parse(newSessionSchema, body)));
}

export async function list({ context, user, query }, res) {
  res.json(await sessions.listSessions(context, user, parse(pageSchema, query)));
}

export async function show({ context, user, params }, res) {
  res.json(await sessions.getSession(context, user, params.id));
}

export async function rename({ context, user, params, body }, res) {
  res.json(await sessions.renameSession(context, user, params.id, parse(sessionTitleSchema, body)));
}

export async function remove({ context, user, params }, res) {
  await sessions.removeSession(context, user, params.id);
  res.status(204).end();
}

export async function turns({ context, user, params, query }, res) {
  res.json(await sessions.listTurns(context, user, params.id, parse(pageSchema, query)));
}

export async function ask({ context, user, params, body }, res) {
  const turn = parse(turnSchema, body);
  res.status(turn.wait ? 201 : 202).json(await takeTurn(context, user, params.id, turn));
}

export async function stop({ context, user, params }, res) {
  res.json(await stopAnswer(context, user, params.id));
}

export async function edit({ context, user, params, body }, res) {
  res.json(await editDraft(context, user, params.id, parse(editedDraftSchema, body)));
}
