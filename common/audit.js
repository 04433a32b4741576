const NOUNS = {
  question: 'a question',
  discussion: 'a discussion',
  answer: 'an answer',
  review: 'a review',
};

/** What moderators can do, by topic, each with the words that follow their name in the log. */
export const AUDIT_ACTIONS = {
  lawyers: {
    'lawyer.verified': 'verified a lawyer',
    'lawyer.rejected': 'rejected a lawyer',
    'lawyer.suspended': 'suspended a lawyer',
    'lawyer.reinstated': 'reinstated a lawyer',
    'credentials.approved': 'approved new credentials',
    'credentials.rejected': 'rejected new credentials',
  },
  content: Object.fromEntries(
    Object.entries(NOUNS).flatMap(([kind, noun]) => [
      [`${kind}.hidden`, `hid ${noun}`],
      [`${kind}.restored`, `restored ${noun}`],
      [`${kind}.reports_dismissed`, `dismissed the reports on ${noun}`],
    ]),
  ),
  articles: {
    'article.drafted': 'drafted an article',
    'article.edited': 'edited an article',
    'article.published': 'published an article',
    'article.unpublished': 'unpublished an article',
    'article.deleted': 'deleted a draft',
  },
  money: {
    'payment.retried': 'retried a payment',
    'payment.refunded': 'refunded a payment',
    'payment.dispute_dismissed': 'dismissed a dispute',
    'payout.recorded': 'recorded a payout',
    'moderator.exported_payouts': 'exported what lawyers are owed',
  },
  staff: { 'moderator.added': 'added a moderator' },
};
