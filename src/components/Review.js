import { useTimeZone } from '../hooks/useAccount';
import { formatMonth } from '../utils/dates';
import { Column, Row } from './Layout';
import { Stars } from './Rating';
import { Hint, Text } from './Text';

export function Review({ review }) {
  const zone = useTimeZone();
  return (
    <Column gap="xs">
      <Row spread wrap>
        <Stars stars={review.stars} />
        <Hint>{formatMonth(review.createdAt, zone)}</Hint>
      </Row>
      {review.text !== '' && <Text>{review.text}</Text>}
      <Hint>{review.authorName}</Hint>
    </Column>
  );
}
