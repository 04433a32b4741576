import check from '@iconify-icons/mdi/check';
import checkCircle from '@iconify-icons/mdi/check-circle';
import { useState } from 'react';
import { NOT_ADVICE } from '../../../../common/community.js';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { ModerationState } from '../../../components/Moderation';
import { Hint, Text } from '../../../components/Text';
import { useAction } from '../../../hooks/useAction';
import { acceptAnswer, withdrawAnswer } from '../../../hooks/useForum';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { makeStyles } from '../../../styles/theme';
import { POST_TYPES } from '../wording';
import { AnswerSheet } from './AnswerSheet';
import { Byline } from './Byline';
import { ContributionActions } from './ContributionActions';

function AcceptChip({ post, answer }) {
  const toggle = useAction(() => acceptAnswer(post, answer.isAccepted ? null : answer.id));
  return (
    <Chip
      icon={!answer.isAccepted && check}
      label={answer.isAccepted ? 'Undo accept' : 'Accept'}
      disabled={!useIsOnline()}
      onPress={toggle.run}
    />
  );
}

export function AnswerCard({ post, answer }) {
  const styles = useStyles();
  const [isEditing, setIsEditing] = useState(false);
  const { answer: noun, poster } = POST_TYPES[post.type];
  const canAccept =
    post.isMine && !post.isWithdrawn && post.type === 'question' && answer.status === 'visible';
  return (
    <Card role="article" style={[styles.card, answer.isAccepted && styles.accepted]}>
      {answer.isAccepted && (
        <Row gap="xs">
          <Icon icon={checkCircle} tone="success" />
          <Text variant="label" tone="success">
            Accepted answer
          </Text>
        </Row>
      )}
      <ModerationState item={answer} />
      <Byline item={answer} note={answer.isByPoster && poster} />
      <Text selectable>{answer.body}</Text>
      <Hint variant="caption">{NOT_ADVICE}</Hint>
      <ContributionActions
        item={answer}
        noun={noun}
        onEdit={() => setIsEditing(true)}
        onWithdraw={() => withdrawAnswer(answer)}
      >
        {canAccept && <AcceptChip post={post} answer={answer} />}
      </ContributionActions>
      {isEditing && <AnswerSheet post={post} answer={answer} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { gap: 12 },
  accepted: { boxShadow: `0 0 0 2px ${colors.success}` },
}));
