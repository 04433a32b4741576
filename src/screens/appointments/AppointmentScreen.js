import { refundDeadline } from '../../../common/appointments.js';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DateTile } from '../../components/DateTile';
import { Column, Divider, Row } from '../../components/Layout';
import { Person } from '../../components/Person';
import { QueryView, usableData } from '../../components/QueryView';
import { Stars } from '../../components/Rating';
import { Screen } from '../../components/Screen';
import { Heading, Hint, Text } from '../../components/Text';
import { useUser } from '../../hooks/useAccount';
import { useAppointment } from '../../hooks/useAppointments';
import { formatDateTime, formatDay, formatTimeRange } from '../../utils/dates';
import { formatPrice } from '../../utils/lawyers';
import { AppointmentActions } from './AppointmentActions';
import { CheckoutPrompt } from './CheckoutPrompt';
import { MeetingDetail } from './MeetingDetail';
import { DISPUTE_NOTES, otherParty, paymentNote, statusBadge, statusNote } from './wording';

function Overview({ appointment, user }) {
  const note = statusNote(appointment, user);
  return (
    <Card>
      <Row gap="md">
        <DateTile instant={appointment.startAt} zone={user.timeZone} />
        <Column gap="xs" grow>
          <Heading>{formatDay(appointment.startAt, user.timeZone)}</Heading>
          <Text>{formatTimeRange(appointment, user.timeZone)}</Text>
          <Badge {...statusBadge(appointment)} />
        </Column>
      </Row>
      {note && <Hint>{note}</Hint>}
      <Divider />
      <MeetingDetail appointment={appointment} role={user.role} />
    </Card>
  );
}

function OtherParty({ appointment, role }) {
  const otherId = role === 'client' ? appointment.lawyerId : appointment.clientId;
  return (
    <Card>
      <Person {...otherParty(appointment, role)}>
        <Hint>{role === 'client' ? 'Lawyer' : 'Client'}</Hint>
      </Person>
      <Row wrap>
        <Button grow kind="secondary" label="Message" to={`/messages/with/${otherId}`} />
        {role === 'client' && (
          <Button grow kind="secondary" label="View profile" to={`/lawyers/${otherId}`} />
        )}
      </Row>
    </Card>
  );
}

function Payment({ appointment, user }) {
  const { status, priceCents, isRefundable, dispute } = appointment;
  const showsDeadline =
    user.role === 'client' && status === 'confirmed' && priceCents > 0 && isRefundable;
  return (
    <Card
      title="Payment"
      gap="sm"
      accessory={<Text variant="subheading">{formatPrice(appointment)}</Text>}
    >
      <Text>{paymentNote(appointment, user.role)}</Text>
      {showsDeadline && (
        <Hint>{`Cancel by ${formatDateTime(refundDeadline(appointment), user.timeZone)} for a full refund.`}</Hint>
      )}
      {dispute && <Banner message={DISPUTE_NOTES[dispute]} />}
    </Card>
  );
}

export default function AppointmentScreen({ id }) {
  const user = useUser();
  const query = useAppointment(id);
  const shown = usableData(query);
  return (
    <Screen
      title="Appointment"
      footer={
        shown?.actions.length > 0 && <AppointmentActions appointment={shown} role={user.role} />
      }
    >
      <QueryView query={query}>
        {(appointment) => (
          <>
            {appointment.payBy && <CheckoutPrompt appointment={appointment} />}
            <Overview appointment={appointment} user={user} />
            <OtherParty appointment={appointment} role={user.role} />
            {appointment.summary && (
              <Card title="Issue summary" gap="sm">
                <Text selectable>{appointment.summary}</Text>
              </Card>
            )}
            <Payment appointment={appointment} user={user} />
            {appointment.review && (
              <Card
                title="Your review"
                gap="sm"
                accessory={<Stars stars={appointment.review.stars} />}
              >
                {appointment.review.text !== '' && <Text>{appointment.review.text}</Text>}
              </Card>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
