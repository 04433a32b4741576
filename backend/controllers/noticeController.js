import { pageSchema } from '../../common/schemas/fields.js';
import {
  noticeSettingSchema,
  phoneSchema,
  readNoticesSchema,
} from '../../common/schemas/notices.js';
import { pushFailureSchema } from '../adapters/push.js';
import { listNotices, listUnread, markRead } from '../services/notices/noticeService.js';
import { notePushFailure, registerPhone } from '../services/notices/pushService.js';
import { changeSetting, getSettings } from '../services/notices/settingsService.js';
import { parse } from '../utils/input.js';

export async function list({ context, user, query }, res) {
  res.json(await listNotices(context, user, parse(pageSchema, query)));
}

export async function unread({ context, user }, res) {
  res.json(await listUnread(context, user));
}

export async function read({ context, user, body }, res) {
  await markRead(context, user, parse(readNoticesSchema, body));
  res.status(204).end();
}

export async function showSettings({ context, user }, res) {
  res.json(await getSettings(context, user.id));
}

export async function updateSettings({ context, user, body }, res) {
  res.json(await changeSetting(context, user, parse(noticeSettingSchema, body)));
}

export async function savePhone({ context, user, body }, res) {
  await registerPhone(context, user, parse(phoneSchema, body));
  res.status(204).end();
}

export async function takePushFeedback({ context, body }, res) {
  await notePushFailure(context, parse(pushFailureSchema, body));
  res.json({});
}
