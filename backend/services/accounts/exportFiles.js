import path from 'node:path';
import { z } from 'zod';
import { fileNameFor } from '../../../common/documents.js';
import {
  CONTRIBUTION_KINDS,
  findAppointmentIds,
  findContributions,
  findConversationIds,
} from '../../queries/accounts/exports.js';
import { findAppointment } from '../../queries/appointments/appointments.js';
import { findAttachmentBytes } from '../../queries/messages/attachments.js';
import { everyItem, readCursor, toPage } from '../../utils/paging.js';
import { appointmentView } from '../appointments/appointmentView.js';
import { listReviews } from '../appointments/reviewService.js';
import { listSessions, listTurns } from '../assistant/sessionService.js';
import { getFollowedAreas } from '../community/followService.js';
import { listSavedLawyers } from '../directory/savedLawyerService.js';
import { listDocuments, readDocument, readUploadedFile } from '../documents/documentService.js';
import { getAvailability } from '../lawyers/availabilityService.js';
import { getConversation } from '../messages/conversationService.js';
import { listMessages } from '../messages/messageService.js';
import { listNotices } from '../notices/noticeService.js';
import { getSettings } from '../notices/settingsService.js';
import { listEarnings, listPayouts } from '../payments/payoutService.js';
import { getAccount } from './accountService.js';
import { getPhoto } from './photoService.js';

// Whatever involves someone else is read through the service that the person's own screens use,
// so the archive cannot hold more than they may see.

// Sixty characters of any script fit in a file system's 255 bytes.
const FILE_NAME = /^.{0,60}/su;

const safeName = (name, format) => fileNameFor(FILE_NAME.exec(name)[0], format);

const asJson = (value) => JSON.stringify(value, null, 2);

async function* asJsonList(items) {
  let separator = '';
  yield '[';
  for await (const item of items) {
    yield `${separator}\n${asJson(item)}`;
    separator = ',';
  }
  yield '\n]\n';
}

/** Every item of one of the services' lists, which take their paging last. */
const all = (list, ...args) => everyItem((paging) => list(...args, paging));

const listFile = (name, items) => ({ name: `${name}.json`, input: asJsonList(items) });

async function listContributions({ db }, user, kind, { page }) {
  const cursor = readCursor(page, z.tuple([z.guid()]));
  return toPage(await findContributions(db, kind, user.id, cursor), ({ id }) => [id]);
}

async function* accountFiles(context, user) {
  const account = await getAccount(context, user.id);
  yield {
    name: 'account.json',
    input: asJson({
      ...account,
      notificationSettings: await getSettings(context, user.id),
      followedAreas: (await getFollowedAreas(context, user)).practiceAreas,
    }),
  };
  if (account.photoUrl)
    yield { name: 'photo.jpg', input: await getPhoto(context, path.basename(account.photoUrl)) };
  yield listFile('notifications', all(listNotices, context, user));
  for (const kind of CONTRIBUTION_KINDS)
    yield listFile(`community/${kind}`, all(listContributions, context, user, kind));
}

async function* conversationFiles(context, user, { id }) {
  const folder = `conversations/${id}`;
  const attached = new Map();
  async function* messages() {
    for await (const { attachmentUrl, ...message } of all(listMessages, context, user, id)) {
      const { attachment } = message;
      if (attachment) {
        const [, name, format] = /^(.*)\.(\w+)$/s.exec(attachment.name);
        attached.set(attachment.id, `${attachment.id.slice(0, 8)} ${safeName(name, format)}`);
      }
      yield { ...message, file: attached.get(attachment?.id) };
    }
  }
  yield listFile(`${folder}/messages`, messages());
  for (const [attachmentId, name] of attached) {
    const { bytes } = await findAttachmentBytes(context.db, attachmentId, 'file');
    yield { name: `${folder}/${name}`, input: context.cipher.openBytes(bytes) };
  }
}

async function* appointmentsOf(context, user) {
  for (const { id } of await findAppointmentIds(context.db, user.id)) {
    const row = await findAppointment(context.db, user, id);
    if (row) yield appointmentView(context, user, row);
  }
}

/** Not read by pages: the other party's booking, move or message could lift a row past the cursor. */
async function* consultationFiles(context, user) {
  yield listFile('appointments', appointmentsOf(context, user));
  const conversations = await findConversationIds(context.db, user.id);
  async function* views() {
    for (const { id } of conversations) yield getConversation(context, user, id);
  }
  yield listFile('conversations', views());
  for (const conversation of conversations) yield* conversationFiles(context, user, conversation);
}

async function* practiceFiles(context, lawyer) {
  yield { name: 'availability.json', input: asJson(await getAvailability(context, lawyer)) };
  yield listFile('reviews-received', all(listReviews, context, lawyer, lawyer.id));
  yield listFile('payments', all(listEarnings, context, lawyer));
  yield listFile('payouts', all(listPayouts, context, lawyer));

  yield listFile('assistant', all(listSessions, context, lawyer));
  for await (const { id } of all(listSessions, context, lawyer))
    yield listFile(`assistant/${id}`, all(listTurns, context, lawyer, id));

  yield listFile('documents', all(listDocuments, context, lawyer));
  for await (const { id, kind, name, format } of all(listDocuments, context, lawyer)) {
    yield {
      name: `documents/${id.slice(0, 8)} ${safeName(name, format ?? 'txt')}`,
      input:
        kind === 'upload'
          ? (await readUploadedFile(context, lawyer, id)).bytes
          : (await readDocument(context, lawyer, id)).text,
    };
  }
}

/** The files of a person's archive, each as `{name, input}`. */
export async function* filesOf(context, user) {
  yield* accountFiles(context, user);
  if (user.role === 'client') yield listFile('saved-lawyers', all(listSavedLawyers, context, user));
  if (user.role === 'lawyer') yield* practiceFiles(context, user);
  if (['client', 'lawyer'].includes(user.role)) yield* consultationFiles(context, user);
}
