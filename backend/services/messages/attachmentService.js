import { ATTACHMENT_ADVICE } from '../../../common/schemas/messages.js';
import { before, DAY } from '../../../common/time.js';
import * as attachments from '../../queries/messages/attachments.js';
import { notFound } from '../../utils/errors.js';
import { requireFileType } from '../../utils/fileTypes.js';
import { IMAGE_TYPES, redrawImage } from '../../utils/images.js';
import { requireValidLink, signLink } from './attachmentLinks.js';
import { assertWritable, requireConversation } from './conversationService.js';
import { attachmentView } from './messageViews.js';

const THUMBNAIL_PIXELS = 480;
const KEEP_UNSENT = 30 * DAY;

const PDF = { mimeType: 'application/pdf', endings: ['pdf'] };
const JPEG = { mimeType: 'image/jpeg', endings: ['jpg', 'jpeg'], options: { quality: 90 } };
const PNG = { mimeType: 'image/png', endings: ['png'] };
const WEBP = { mimeType: 'image/webp', endings: ['webp'], options: { quality: 90 } };

const STORED_AS = { 'image/jpeg': JPEG, 'image/png': PNG, 'image/gif': PNG };

/** A name that ends as its content does, so that no file is opened as something else. */
const nameFor = (name, { endings }) =>
  endings.some((ending) => name.toLowerCase().endsWith(`.${ending}`))
    ? name
    : `${name}.${endings[0]}`;

async function prepare(bytes) {
  const type = await requireFileType(bytes, [PDF.mimeType, ...IMAGE_TYPES], ATTACHMENT_ADVICE);
  if (type === PDF.mimeType) return { format: PDF, content: bytes };

  const format = STORED_AS[type] ?? WEBP;
  const full = await redrawImage(bytes, (image) =>
    image.toFormat(format.endings[0], format.options),
  );
  const small = await redrawImage(bytes, (image) =>
    image
      .resize(THUMBNAIL_PIXELS, THUMBNAIL_PIXELS, { fit: 'cover', withoutEnlargement: true })
      .webp(),
  );
  return { format, content: full.data, thumbnail: small.data };
}

export async function saveAttachment(context, user, conversationId, { name, bytes }) {
  const { db, cipher, clock } = context;
  assertWritable(await requireConversation(context, user, conversationId), user);
  const { format, content, thumbnail } = await prepare(bytes);
  const row = await attachments.insertAttachment(db, {
    conversationId,
    uploaderId: user.id,
    name: cipher.seal(nameFor(name, format)),
    mimeType: format.mimeType,
    sizeBytes: content.length,
    content: await cipher.sealFile(content),
    thumbnail: cipher.seal(thumbnail),
    unsentSince: clock.now(),
  });
  return attachmentView(context, row);
}

const gone = () => notFound('This file is not available.');

/** The attachment, with freshly signed links. */
export async function getAttachment(context, user, id) {
  const row = await attachments.findAttachment(context.db, user, id);
  if (!row) throw gone();
  const isPdf = row.mimeType === PDF.mimeType;
  return {
    ...attachmentView(context, row),
    url: signLink(context, id, 'file'),
    thumbnailUrl: isPdf ? null : signLink(context, id, 'thumbnail'),
    readingUrl: isPdf ? signLink(context, id, 'reading') : null,
  };
}

export async function openLink(context, link) {
  requireValidLink(context, link);
  const row = await attachments.findAttachmentBytes(context.db, link.id, link.part);
  if (!row) throw gone();
  return {
    ...attachmentView(context, row),
    ...(link.part === 'thumbnail' && { name: 'thumbnail.webp', mimeType: WEBP.mimeType }),
    bytes: context.cipher.openBytes(row.bytes),
  };
}

export const forgetUnsentAttachments = ({ db, clock }) =>
  attachments.deleteAttachmentsUnsentSince(db, before(clock.now(), KEEP_UNSENT));
