import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { QueryView } from '../../components/QueryView';
import { Heading, Hint } from '../../components/Text';
import { useAlternatives } from '../../hooks/useAppointments';
import { LawyerCard } from '../find/LawyerCard';

/** Similar lawyers. Book is given the appointment's id, and reads the summary from that. */
export function Alternatives({ appointment: { id } }) {
  return (
    <Column gap="sm">
      <Heading>Similar lawyers</Heading>
      <QueryView query={useAlternatives(id)} isPart>
        {({ items }) => (
          <>
            <Hint>
              {items.length > 0
                ? 'Choose one, and your summary is filled in. Nothing is sent until you book.'
                : 'No similar lawyer has an open time in the next 14 days.'}
            </Hint>
            {items.map((lawyer) => (
              <LawyerCard
                key={lawyer.id}
                lawyer={lawyer}
                to={`/lawyers/${lawyer.id}/book?startAt=${lawyer.nextOpenAt}&insteadOf=${id}`}
              />
            ))}
          </>
        )}
      </QueryView>
      <Button kind="plain" label="Search all lawyers" to="/find" />
    </Column>
  );
}
