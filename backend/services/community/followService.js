import { lockUntoldArticle, updateArticle } from '../../queries/community/articles.js';
import * as follows from '../../queries/community/followedAreas.js';
import { sweepRows } from '../../utils/sweep.js';
import { inTransaction } from '../../utils/transaction.js';
import { lockAccount } from '../accounts/sessionService.js';
import { notifyAll } from '../notices/noticeService.js';

const FOLLOWERS_PER_BATCH = 2000;

export const getFollowedAreas = ({ db }, member) => follows.findFollowedAreas(db, member.id);

export const followAreas = (context, member, { practiceAreas }) =>
  inTransaction(context, async (tx) => {
    await lockAccount(tx, member);
    await follows.replaceFollowedAreas(tx.db, member.id, practiceAreas);
    return getFollowedAreas(tx, member);
  });

/** A batch commits with the place it reached, so a crash neither skips nor repeats anyone. */
async function tellNextBatch(tx, { id, kind, practiceAreas, toldUpTo }) {
  const followers = await follows.findFollowers(
    tx.db,
    practiceAreas,
    toldUpTo,
    FOLLOWERS_PER_BATCH,
  );
  const userIds = followers.map(({ userId }) => userId);
  await notifyAll(tx, userIds, { kind: 'article.published', subjectId: id, details: { kind } });
  await updateArticle(tx.db, id, { toldUpTo: userIds[FOLLOWERS_PER_BATCH - 1] ?? null });
}

export const tellFollowers = (context) =>
  sweepRows(context, ({ db }, skippedIds) => lockUntoldArticle(db, skippedIds), tellNextBatch);
