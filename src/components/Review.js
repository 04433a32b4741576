import { useTimeZone } from '../hooks/useAccount';
import { formatMonth } from '../utils/dates';
import { Column, Row } from './Layout';
import { ModerationActions, ModerationState } from './Moderation';
import { Stars } from './Rating';
import { Hint, Text } from './Text';

export function Review({ review }) {
  const zone = useTimeZone();
  return (
    <Column gap="xs">
      <ModerationState item={review} />
      <Row spread wrap>
        <Stars stars={review.stars} />
        <Hint>{formatMonth(review.createdAt, zone)}</Hint>
      </Row>
      {review.text !== '' && <Text>{review.text}</Text>}
      <Row spread wrap>
        <Hint>{review.authorName}</Hint>
        <Row gap="md">
          <ModerationActions item={review} noun="review" />
        </Row>
      </Row>
    </Column>
  );
}
