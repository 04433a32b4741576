import { before, DAY, MINUTE } from '../../../../common/time.js';
import { findUnreadSibling } from '../../../queries/notices/notices.js';

const OPENINGS = ['conversation.requested', 'conversation.accepted'];

// The Messages tab counts unread messages itself, so these badge only the bell.
const conversation = {
  topic: 'messages',
  path: ({ subjectId }) => `/messages/${subjectId}`,
  action: 'Open the conversation',
  mailAfter: 5 * MINUTE,
};

export default {
  'message.new': {
    ...conversation,
    collapses: true,
    // After a day, the mail about an unopened request or acceptance is buried in the inbox.
    isCoveredByMail: ({ db, clock }, notice) =>
      findUnreadSibling(db, notice, OPENINGS, before(clock.now(), DAY)),
    title: 'You have a new message',
    text: ({ personName }) => `${personName} has written to you.`,
  },
  'conversation.requested': {
    ...conversation,
    title: 'New message request',
    text: ({ personName }) => `${personName} would like to message you.`,
  },
  'conversation.accepted': {
    ...conversation,
    title: 'Message request accepted',
    text: ({ personName }) => `You can now write to ${personName}.`,
  },
  'conversation.declined': {
    ...conversation,
    title: 'Message request declined',
    text: ({ personName }) => `${personName} cannot take your request.`,
  },
};
