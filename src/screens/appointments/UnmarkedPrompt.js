import { pluralise } from '../../../common/text.js';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useAppointments } from '../../hooks/useAppointments';

/** An appointment that has ended leaves the upcoming list while its lawyer has yet to mark it. */
export function UnmarkedPrompt() {
  const { items, hasNextPage } = useAppointments('unmarked');
  if (items.length === 0) return null;
  const [{ id, clientName }] = items;
  return (
    <Banner
      tone="warning"
      title={`${hasNextPage ? 'Over ' : ''}${pluralise(items.length, 'consultation')} to mark`}
      message="A client can review you only after you mark their consultation as completed."
    >
      <Button kind="plain" label={`Open the one with ${clientName}`} to={`/appointments/${id}`} />
    </Banner>
  );
}
