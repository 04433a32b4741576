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

const DOWNLOAD_POLICY = "default-src 'none'; sandbox";
// A browser's PDF reader does not start in a sandbox. The page around it still runs no script.
const READING_POLICY =
  "default-src 'none'; object-src 'self'; style-src 'unsafe-inline'; frame-ancestors 'none'";

export async function download({ context, params, query }, res) {
  const { name, mimeType, bytes } = await openLink(context, { ...query, ...params });
  res.attachment(name).type(mimeType).set('Content-Security-Policy', DOWNLOAD_POLICY);
  if (params.part === 'reading') {
    res.set({
      'Content-Security-Policy': READING_POLICY,
      'Content-Disposition': res.get('Content-Disposition').replace('attachment', 'inline'),
    });
  }
  res.send(bytes);
}
