import checkCircle from '@iconify-icons/mdi/check-circle';
import { useState } from 'react';
import { NOT_ADVICE } from '../../../common/community.js';
import { formatCount, pluralise } from '../../../common/text.js';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card, ListCard } from '../../components/Card';
import { MoreButton } from '../../components/PagedList';
import { Hint, Text } from '../../components/Text';
import { useLawyerAnswers } from '../../hooks/useLawyers';

const SHOWN_AT_FIRST = 3;

/** What a lawyer has answered in Q&A. Nothing is drawn until they have. */
export function LawyerAnswers({ id }) {
  const query = useLawyerAnswers(id);
  const [isExpanded, setIsExpanded] = useState(false);
  if (query.items.length === 0) return null;

  const { answerCount, acceptedCount } = query.data.pages[0];
  const shown = isExpanded ? query.items : query.items.slice(0, SHOWN_AT_FIRST);
  return (
    <Card
      title="Answers in Q&A"
      hint={`${pluralise(answerCount, 'answer')}, ${formatCount(acceptedCount)} accepted`}
    >
      {shown.map((answer) => (
        <ListCard key={answer.id} to={`/posts/${answer.postId}`}>
          <Text variant="strong">{answer.postTitle}</Text>
          <Hint numberOfLines={3}>{answer.body}</Hint>
          {answer.isAccepted && <Badge icon={checkCircle} tone="success" label="Accepted" />}
        </ListCard>
      ))}
      {shown.length < query.items.length ? (
        <Button kind="secondary" label="Show more answers" onPress={() => setIsExpanded(true)} />
      ) : (
        <MoreButton query={query} label="Show more answers" />
      )}
      <Hint variant="caption">{NOT_ADVICE}</Hint>
    </Card>
  );
}
