import { addToVotes } from '../../queries/community/items.js';
import { deleteVote, insertVote } from '../../queries/community/votes.js';
import { conflict, forbidden } from '../../utils/errors.js';
import { inTransaction } from '../../utils/transaction.js';
import { lockItem, noLongerHere } from './itemService.js';

/** Sets the member's one vote on a post or answer. A `value` of 0 takes it back. */
export const castVote = (context, voter, targetId, value) =>
  inTransaction(context, async (tx) => {
    const item = await lockItem(tx, voter, targetId);
    if (item.kind === 'review') throw noLongerHere();
    if (item.authorId === voter.id) throw forbidden('You cannot vote on what you wrote.');
    if (item.hidden) throw conflict('This is hidden, so it takes no votes.');

    const previous = await deleteVote(tx.db, targetId, voter.id);
    if (value !== 0) await insertVote(tx.db, { targetId, userId: voter.id, value });
    const { votes } = await addToVotes(tx.db, item, value - (previous?.value ?? 0));
    return { votes, myVote: value };
  });
