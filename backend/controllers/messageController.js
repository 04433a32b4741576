import {
  attachmentNameSchema,
  conversationListSchema,
  messageListSchema,
} from '../../common/schemas/messages.js';
import { getAttachment, openLink, saveAttachment } from '../services/messages/attachmentService.js';
import * as conversations from '../services/messages/conversationService.js';
import { listMessages } from '../services/messages/messageService.js';
import { parse } from '../utils/input.js';

export async function list({ context, user, query }, res) {
  const filters = parse(conversationListSchema, query);
  res.json(await conversations.listConversations(context, user, filters));
}

export async function counts({ context, user }, res) {
  res.json(await conversations.countWaiting(context, user));
}

export async function show({ context, user, params }, res) {
  res.json(await conversations.getConversation(context, user, params.id));
}

export async function thread({ context, user, params, query }, res) {
  res.json(await listMessages(context, user, params.id, parse(messageListSchema, query)));
}

export async function setBlock({ context, user, params, method }, res) {
  res.json(await conversations.setBlocked(context, user, params.id, method === 'PUT'));
}

export async function attach({ context, user, params, file }, res) {
  const { file: name } = parse(attachmentNameSchema, { file: file.originalname });
  const upload = { name, bytes: file.buffer };
  res.status(201).json(await saveAttachment(context, user, params.id, upload));
}

export async function showAttachment({ context, user, params }, res) {
  res.json(await getAttachment(context, user, params.id));
}

export async function download({ context, params, query }, res) {
  const { name, mimeType, bytes } = await openLink(context, { ...query, ...params });
  res.set('Content-Security-Policy', "default-src 'none'; sandbox");
  res.attachment(name).type(mimeType).send(bytes);
}
