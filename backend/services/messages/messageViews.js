import { photoUrl } from '../accounts/photoService.js';
import { signLink } from './attachmentLinks.js';

const PREVIEW = /^.{0,200}/su;

/** Someone who is blocked learns only that the conversation is closed. */
function closedBecause(row, role) {
  if (row.otherDeletedAt) return 'deleted';
  if (row[`${role}Blocks`]) return 'you_blocked';
  return row.stage === 'closed' && !row.clientBlocks && !row.lawyerBlocks ? 'declined' : null;
}

export const conversationView = ({ cipher }, { role }, row) => ({
  id: row.id,
  clientId: row.clientId,
  lawyerId: row.lawyerId,
  chatChannelId: row.id,
  state: row.state,
  closedBecause: closedBecause(row, role),
  other: { id: row.otherId, name: row.otherName, photoUrl: photoUrl(row.otherPhotoId) },
  lastMessageAt: row.sentAt,
  lastMessage: row.sentAt && {
    senderId: row.senderId,
    body: PREVIEW.exec(cipher.open(row.body))[0],
    attachmentName: cipher.open(row.attachmentName),
  },
  lastSeq: row.lastSeq,
  otherReadSeq: row.otherReadSeq,
  unreadCount: row.unreadCount,
});

export const attachmentView = ({ cipher }, row) => ({
  id: row.attachmentId,
  name: cipher.open(row.name),
  mimeType: row.mimeType,
  sizeBytes: row.sizeBytes,
});

export const messageView = (context, row) => ({
  id: row.id,
  conversationId: row.conversationId,
  seq: row.seq,
  senderId: row.senderId,
  body: context.cipher.open(row.body),
  attachment: row.attachmentId && attachmentView(context, row),
  attachmentUrl: row.attachmentId && signLink(context, row.attachmentId, 'file'),
  sentAt: row.sentAt,
  readAt: row.readAt,
});
