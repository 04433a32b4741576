import appointments from './appointments.js';
import community from './community.js';
import messages from './messages.js';
import payments from './payments.js';
import verification from './verification.js';

/**
 * Every kind of notice, from one file per area. The functions are given the notice:
 * `{subjectId, details, personName, role, timeZone}`, the last two being the reader's.
 *
 * - `title`: also the mail's subject and the lock-screen text, so it names no person or area.
 * - `text(notice)`: a sentence for the list and the mail's body.
 * - `path(notice)`: the address that it opens. `action` labels that link in the mail.
 * - `topic`: which of NOTICE_TOPICS switches its mail and push on or off.
 * - `tab`: the address of the tab that it badges, if any.
 * - `mailAfter`: 0 mails at once, a delay mails only if it is unread by then, and none never mails.
 * - `collapses`: repeats make one unread notice, and one mail, per subject.
 * - `isCoveredByMail(context, notice)`: whether another notice's mail leads to the same place.
 * - `isOutdated(context, notice)`: whether a mail or push that is still unsent would now mislead.
 * - `invite(context, notice)`: the calendar invite that its mail carries.
 */
export const KINDS = {
  ...appointments,
  ...community,
  ...messages,
  ...payments,
  ...verification,
};
