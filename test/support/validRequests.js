import { randomUUID } from 'node:crypto';
import { CASE_OUTCOMES } from '../../common/community.js';
import { GUIDE, QUESTION } from './community.js';
import { MONDAY_MORNING, profileFields, uniqueEmail } from './factories.js';
import { HOLDING } from './library.js';
import { newPushToken } from './notices.js';
import { isEvent, nameOf } from './routes.js';
import { hour } from './scene.js';

/** The thing in the scene that a route's `:id` names. The first pattern that fits decides. */
const SUBJECTS = [
  [/appointments.*\/accept$/, 'requested'],
  [/appointments.*\/(decline|clear|decline-conflict|conflict-matches)$/, 'unchecked'],
  [/appointments.*\/(complete|no-show|dispute)$/, 'ended'],
  [/appointments.*\/review$/, 'completed'],
  [/appointments.*\/alternatives$/, 'declined'],
  [/appointments.*\/(accept|decline|withdraw)-move$/, 'moving'],
  [/appointments/, 'confirmed'],
  [/calls/, 'imminent'],
  [/payments.*\/retry$/, 'unsettled'],
  [/payments/, 'disputed'],
  [/moderation\/lawyers/, 'waiting'],
  [/lawyers|balances/, 'lawyer'],
  [/conversations/, 'conversation'],
  [/attachments/, 'attachment'],
  [/sessions/, 'session'],
  [/turns/, 'turn'],
  [/PATCH \/documents/, 'draft'],
  [/documents/, 'document'],
  [/library/, 'authority'],
  [/items.*\/restore$/, 'hiddenPost'],
  [/posts|votes|items/, 'post'],
  [/answers/, 'answer'],
  [/DELETE \/articles|\/publish$/, 'unpublished'],
  [/articles/, 'article'],
];

const PLACE = { city: 'Albany', lat: 42.65, lng: -73.75 };
const REASON = { reason: 'Checked with both sides.' };
const DRAFT = { name: 'Letter', text: 'Please return the deposit.' };
const ARTICLE = { ...GUIDE, summary: 'What to do first.', tags: [CASE_OUTCOMES], revision: 1 };
const TOPIC = { q: 'deposit', area: 'Landlord and Tenant' };

const queryOf = (url) => Object.fromEntries(new URLSearchParams(url.split('?')[1]));

const accountInputs = ({ secrets, post }) => ({
  'POST /auth/request': { email: uniqueEmail() },
  'POST /auth/verify': { email: secrets.email, code: secrets.code },
  'POST /auth/link': { token: secrets.link },
  'PATCH /me': { ...PLACE, role: undefined, displayName: 'Dana Reyes', timeZone: 'Asia/Tokyo' },
  'DELETE /me': { unrefundedCents: 1_000_000 },
  'GET /time-zones': { q: 'tok' },
  'PUT /me/lawyer-profile': profileFields({
    otherLicences: [{ jurisdiction: 'Ohio', barNumber: '55120' }],
    officeAddress: '1 State Street',
    payoutAccountId: 'account-1',
  }),
  'PUT /me/conflict-check': { checksConflicts: true },
  'PUT /me/availability': { rules: [MONDAY_MORNING], blockedDates: ['2027-03-01'] },
  'PUT /me/payouts/account': { payoutAccountId: 'account-1' },
  'PUT /me/followed-areas': { practiceAreas: ['Family'] },
  'PATCH /me/notice-settings': { channel: 'mail', topic: 'messages', isOn: false },
  'PUT /me/phone': { platform: 'ios', pushToken: newPushToken() },
  'POST /notices/read': { subjectId: post.id },
  'POST /push/feedback': { notif_id: randomUUID(), error: 'BadDeviceToken' },
});

const bookingInputs = ({ lawyer, imminent }) => ({
  'GET /lawyers': {
    ...PLACE,
    q: 'test',
    area: 'Family',
    radiusKm: 50,
    minRating: 4,
    maxFeeCents: 50_000,
    freeOnly: false,
    language: 'English',
    jurisdiction: 'NY',
    availableBefore: hour(200),
    sort: 'distance',
  },
  'GET /cities': { q: 'alb' },
  'GET /languages': { q: 'eng' },
  'POST /practice-areas/suggest': { text: 'My landlord kept my deposit' },
  'POST /appointments': {
    lawyerId: lawyer.id,
    startAt: hour(220),
    mode: 'phone',
    phone: '518 555 0100',
    summary: 'My lease.',
    otherParties: ['Birch Homes'],
    priceCents: 20_000,
  },
  'GET /appointments': { when: 'past' },
  'POST /appointments/:id/cancel': { onlyIfRefunded: true },
  'POST /appointments/:id/review': { stars: 4, text: 'Clear advice.', showName: true },
  'POST /appointments/:id/propose-move': { startAt: hour(220), refundBy: hour(196) },
  'POST /appointments/:id/accept-move': { startAt: hour(210) },
  'POST /appointments/:id/decline-move': { startAt: hour(210) },
  'POST /appointments/:id/withdraw-move': { startAt: hour(210) },
  'call:room': { appointmentId: imminent.id },
  'call:join': { appointmentId: imminent.id, visitId: undefined, isConnected: false },
  'call:signal': {
    appointmentId: imminent.id,
    round: 1,
    description: { type: 'offer', sdp: 'v=0' },
    candidate: undefined,
  },
});

const messageInputs = ({ conversation, message, attachment, enquiry, lawyer, otherLawyer }) => ({
  'GET /conversations': { box: 'main', personId: lawyer.id },
  'GET /conversations/:id/messages': { before: 5 },
  'GET /attachments/:id/:part': queryOf(attachment.url),
  'conversation:request': { lawyerId: otherLawyer.id, id: randomUUID(), body: 'Hello.' },
  'conversation:accept': { conversationId: enquiry.id },
  'conversation:decline': { conversationId: enquiry.id },
  'message:send': {
    conversationId: conversation.id,
    id: randomUUID(),
    body: 'Hello.',
    attachmentId: undefined,
  },
  'message:read': { conversationId: conversation.id, messageId: message.id },
});

const researchInputs = ({ document }) => ({
  'POST /assistant/sessions': { mode: 'research' },
  'PATCH /assistant/sessions/:id': { title: 'Deposits' },
  'POST /assistant/sessions/:id/turns': {
    mode: 'review',
    text: 'When is the deposit due?',
    documentId: document.id,
    draft: undefined,
    wait: true,
  },
  'PATCH /assistant/turns/:id': { content: DRAFT.text },
  'POST /documents/drafts': DRAFT,
  'POST /documents/export': { ...DRAFT, format: 'txt' },
  'PATCH /documents/:id': DRAFT,
  'GET /documents/:id/passages': { q: 'deposit' },
  'GET /library/search': {
    q: 'deposit',
    kind: 'case',
    jurisdiction: 'US',
    from: '1950',
    to: '2020-01-31',
  },
  'POST /library/cite-check': { text: `"${HOLDING}" Núñez v. Tenbrook Mills, 610 U.S. 118.` },
});

const communityInputs = ({ post, answer }) => ({
  'GET /posts': { ...TOPIC, type: 'question', jurisdiction: 'NY', sort: 'top', only: 'mine' },
  'GET /similar-questions': { q: QUESTION.title },
  'POST /posts': { ...QUESTION, isAnonymous: true },
  'PUT /posts/:id': QUESTION,
  'POST /posts/:id/answers': { body: 'Write first.' },
  'PUT /answers/:id': { body: 'Write first.' },
  'PUT /posts/:id/accepted-answer': { answerId: answer.id },
  'PUT /votes/:id': { value: 1 },
  'POST /reports': { ...REASON, targetId: post.id },
  'GET /articles': { ...TOPIC, section: 'guides', tag: CASE_OUTCOMES, only: 'following' },
  'POST /articles': ARTICLE,
  'PUT /articles/:id': ARTICLE,
});

const moderationInputs = ({ moderator, lawyer }) => ({
  'GET /moderation/lawyers': { q: 'test', status: 'verified' },
  'PUT /moderation/lawyers/:id/status': { ...REASON, status: 'rejected', revision: undefined },
  'GET /moderation/items': { state: 'open' },
  'POST /moderation/items/:id/hide': REASON,
  'POST /moderation/items/:id/restore': REASON,
  'POST /moderation/items/:id/dismiss': REASON,
  'POST /moderation/payments/:id/retry': REASON,
  'POST /moderation/payments/:id/refund': REASON,
  'POST /moderation/payments/:id/dismiss': REASON,
  'POST /moderation/balances/:id/payouts': { ...REASON, amountCents: 20_000, number: 1 },
  'GET /moderation/audit-log': { topic: undefined, moderatorId: moderator.id, targetId: lawyer.id },
});

function parameterOf(name, scene) {
  const secret = {
    'GET /photos/:id': scene.secrets.photo,
    'GET /exports/:token': scene.secrets.export,
    'GET /calendars/:token.ics': scene.secrets.feed,
  }[name];
  return secret ?? scene[SUBJECTS.find(([pattern]) => pattern.test(name))[1]].id;
}

/**
 * A request that succeeds for the right person: `{event, input}`, or `{method, path}` with an `input`
 * or a `file`. An optional field is given as undefined so that it is tried with bad values too.
 */
export function validRequest(way, scene) {
  const name = nameOf(way);
  const input = {
    ...accountInputs(scene),
    ...bookingInputs(scene),
    ...messageInputs(scene),
    ...researchInputs(scene),
    ...communityInputs(scene),
    ...moderationInputs(scene),
    'POST /calls/:id/pass': { ticket: scene.secrets.ticket },
  }[name];
  if (isEvent(way)) return { event: way, input };

  const file = {
    'PUT /me/photo': scene.picture,
    'POST /conversations/:id/attachments': scene.picture,
    'POST /documents': scene.contract,
  }[name];
  const [method, pattern] = way.replace(':part', 'file').split(' ');
  return { method, path: pattern.replace(/:\w+/, () => parameterOf(name, scene)), input, file };
}
