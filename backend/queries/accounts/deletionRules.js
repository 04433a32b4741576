import sql, { raw } from 'sql-template-tag';

const erase = (only = sql`true`) => ({
  erases: true,
  statement: (table, isTheirs) => sql`DELETE FROM ${table} WHERE ${isTheirs} AND ${only}`,
});

const clear = (columns, only = sql`true`) => ({
  statement: (table, isTheirs) => sql`
    UPDATE ${table} SET ${raw(columns.map((column) => `${column} = NULL`).join(', '))}
    WHERE ${isTheirs} AND ${only}`,
});

/** The row stays, and shows "Deleted user" wherever it showed the name. */
const KEEP = {};

/** `refreshListing` removes it, and corrects the counts of its terms. */
const UNLIST = {};

/**
 * What deleting an account does to each column that refers to a user. A new column needs a rule
 * here and, if the rule is `erase`, a `has_left` trigger. A test holds the schema to both.
 */
export const DELETION_RULES = {
  'sessions.user_id': erase(),
  'photos.user_id': erase(),
  'notices.user_id': erase(),
  'notices.person_id': KEEP,
  'notice_settings.user_id': erase(),
  'calendar_feeds.user_id': erase(),
  'audit_log.moderator_id': KEEP,

  'lawyer_profiles.user_id': erase(),
  'lawyer_listings.id': UNLIST,
  'other_licences.lawyer_id': erase(),
  'availability_rules.lawyer_id': erase(),
  'blocked_dates.lawyer_id': erase(),
  'saved_lawyers.client_id': erase(),
  'saved_lawyers.lawyer_id': erase(),

  'appointments.client_id': clear(['summary', 'phone', 'other_parties', 'idempotency_key']),
  // A summary is the client's own, so it outlasts their lawyer's account.
  'appointments.lawyer_id': KEEP,
  'call_seats.user_id': KEEP,
  'payments.payer_id': KEEP,
  // A hold without an outcome must be repeated unchanged. Its outcome clears the payee.
  'payments.lawyer_id': clear(
    ['payee_account_id'],
    sql`payee_account_id IS NOT NULL AND state <> 'pending'`,
  ),
  'payouts.lawyer_id': KEEP,
  'kept_payout_accounts.lawyer_id': KEEP,
  'reviews.client_id': KEEP,
  'reviews.lawyer_id': KEEP,

  'conversations.client_id': KEEP,
  'conversations.lawyer_id': KEEP,
  'messages.sender_id': KEEP,
  'messages.recipient_id': KEEP,
  'attachments.uploader_id': erase(sql`unsent_since IS NOT NULL`),

  'assistant_sessions.lawyer_id': erase(),
  'assistant_usage.lawyer_id': erase(),
  'documents.owner_id': erase(),

  'posts.author_id': KEEP,
  'answers.author_id': KEEP,
  'votes.user_id': KEEP,
  'reports.reporter_id': KEEP,
  'followed_areas.user_id': erase(),
};

export async function applyDeletionRules(db, userId) {
  for (const [reference, { statement }] of Object.entries(DELETION_RULES)) {
    const [table] = reference.split('.');
    if (statement) await db.rows(statement(raw(table), sql`${raw(reference)} = ${userId}`));
  }
}
