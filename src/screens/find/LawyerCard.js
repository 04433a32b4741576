import { ListCard } from '../../components/Card';
import { Divider, Row } from '../../components/Layout';
import { Person } from '../../components/Person';
import { Rating } from '../../components/Rating';
import { Hint, Text } from '../../components/Text';
import { formatDistance, formatFee } from '../../utils/lawyers';

export function LawyerCard({ lawyer }) {
  const place = [lawyer.city, lawyer.distanceKm !== null && formatDistance(lawyer.distanceKm)];
  return (
    <ListCard to={`/lawyers/${lawyer.id}`}>
      <Person name={lawyer.displayName} photoUrl={lawyer.photoUrl}>
        <Hint numberOfLines={2}>{lawyer.practiceAreas.join(' · ')}</Hint>
        <Rating ratingAvg={lawyer.ratingAvg} ratingCount={lawyer.ratingCount} />
      </Person>
      <Divider />
      <Row spread wrap>
        <Hint>{place.filter(Boolean).join(' · ')}</Hint>
        <Text variant="label">{formatFee(lawyer)}</Text>
      </Row>
    </ListCard>
  );
}
