const decision = (title, text) => ({
  topic: 'account',
  tab: '/me',
  path: () => '/me',
  action: 'Open your account',
  mailAfter: 0,
  title,
  text: () => text,
});

// Bad news has a title that gives nothing away on a lock screen.
const NEEDS_ATTENTION = 'Your profile needs your attention';

/** Named as the moderator's actions are in the audit log. */
export default {
  'lawyer.verified': decision(
    'Your profile is verified',
    'Clients can now find you, and book any hours that you offer.',
  ),
  'lawyer.rejected': decision(
    NEEDS_ATTENTION,
    'A moderator could not verify your details. See why, correct them and send them again.',
  ),
  'lawyer.suspended': decision(
    NEEDS_ATTENTION,
    'A moderator has suspended your profile. Your future appointments are cancelled and refunded.',
  ),
  'lawyer.reinstated': decision(
    'Your profile is listed again',
    'Your suspension has been lifted, and clients can book you again.',
  ),
  'credentials.approved': decision(
    'Your new details are approved',
    'Your profile now shows the details that you changed.',
  ),
  'credentials.rejected': decision(
    NEEDS_ATTENTION,
    'A moderator could not verify your new details, so your profile keeps the earlier ones.',
  ),
};
