import arrowUp from '@iconify-icons/mdi/arrow-up-bold';
import arrowUpOutline from '@iconify-icons/mdi/arrow-up-bold-outline';
import { formatCount, pluralise } from '../../../../common/text.js';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/Layout';
import { ModerationActions } from '../../../components/Moderation';
import { Hint } from '../../../components/Text';
import { useAction } from '../../../hooks/useAction';
import { toggleUpvote } from '../../../hooks/useForum';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { askToConfirm } from '../../../stores/confirmStore';

function Upvote({ item, noun }) {
  const vote = useAction(() => toggleUpvote(item));
  const isOnline = useIsOnline();
  const votes = pluralise(item.votes, 'vote');
  const isUpvoted = item.myVote === 1;
  if (item.isMine || item.status === 'hidden') return <Hint>{votes}</Hint>;
  return (
    <Chip
      icon={isUpvoted ? arrowUp : arrowUpOutline}
      label={formatCount(item.votes)}
      aria-label={`${isUpvoted ? 'Undo upvote of' : 'Upvote'} ${noun}, ${votes}`}
      isSelected={isUpvoted}
      disabled={!isOnline}
      onPress={vote.run}
    />
  );
}

export function WithdrawButton({ noun, isPost, onConfirm, ...props }) {
  const ask = () =>
    askToConfirm({
      title: `Withdraw your ${noun}?`,
      message: isPost
        ? "Your words, your replies and your name will be deleted for good, and the post will leave every list and search. Other people's replies stay readable by their link."
        : 'It will be deleted for good.',
      confirmLabel: 'Withdraw',
      isDanger: true,
      onConfirm,
    });
  return (
    <Button kind="plain" label="Withdraw" disabled={!useIsOnline()} onPress={ask} {...props} />
  );
}

/** The row under a post or answer. `children` sit beside the votes. */
export function ContributionActions({ item, noun, onEdit, onWithdraw, children }) {
  return (
    <Row spread wrap>
      <Row>
        <Upvote item={item} noun={noun} />
        {children}
      </Row>
      <Row gap="md">
        {item.isMine && item.status === 'visible' && (
          <Button kind="plain" label="Edit" onPress={onEdit} />
        )}
        {item.isMine && <WithdrawButton noun={noun} isPost={!item.postId} onConfirm={onWithdraw} />}
        <ModerationActions item={item} noun={noun} />
      </Row>
    </Row>
  );
}
