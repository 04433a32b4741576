import calendarClock from '@iconify-icons/mdi/calendar-clock-outline';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Divider, Row } from '../../components/Layout';
import { Person } from '../../components/Person';
import { Rating } from '../../components/Rating';
import { Hint, Text } from '../../components/Text';
import { useTimeZone } from '../../hooks/useAccount';
import {
  formatConsultation,
  formatDistance,
  formatFee,
  formatNextOpening,
} from '../../utils/lawyers';
import { dotted } from '../../utils/lists';
import { SaveButton } from './SaveButton';

/** A lawyer in a client's list. Other props, such as another `to`, go to the card. */
export function LawyerCard({ lawyer, ...props }) {
  const place = [lawyer.city, lawyer.distanceKm !== null && formatDistance(lawyer.distanceKm)];
  const openingTone = lawyer.nextOpenAt ? 'success' : 'secondary';
  return (
    <View>
      <ListCard to={`/lawyers/${lawyer.id}`} {...props}>
        <View style={styles.besideSave}>
          <Person name={lawyer.displayName} photoUrl={lawyer.photoUrl}>
            <Hint numberOfLines={2}>{lawyer.practiceAreas.join(' · ')}</Hint>
            <Rating ratingAvg={lawyer.ratingAvg} ratingCount={lawyer.ratingCount} />
          </Person>
        </View>
        <Divider />
        <Row spread wrap gap="xs">
          <Hint>{dotted(...place)}</Hint>
          {lawyer.feeCents > 0 && <Hint>{formatFee(lawyer)}</Hint>}
        </Row>
        <Row spread wrap gap="xs">
          <Row gap="xs">
            <Icon icon={calendarClock} size={16} tone={openingTone} />
            <Text variant="label" tone={openingTone}>
              {formatNextOpening(lawyer, useTimeZone())}
            </Text>
          </Row>
          <Text variant="label">{formatConsultation(lawyer)}</Text>
        </Row>
      </ListCard>
      <SaveButton lawyer={lawyer} style={styles.save} />
    </View>
  );
}

const styles = StyleSheet.create({
  besideSave: { paddingRight: 28 },
  save: { position: 'absolute', top: 4, right: 2 },
});
