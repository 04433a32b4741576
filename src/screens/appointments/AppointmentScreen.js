import { isWithheld, needsAnotherLawyer } from '../../../common/appointments.js';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider, Row } from '../../components/Layout';
import { Person } from '../../components/Person';
import { QueryView, usableData } from '../../components/QueryView';
import { Stars } from '../../components/Rating';
import { Screen } from '../../components/Screen';
import { Hint, Text } from '../../components/Text';
import { useUser } from '../../hooks/useAccount';
import { useAppointment } from '../../hooks/useAppointments';
import { formatPrice } from '../../utils/lawyers';
import { Alternatives } from './Alternatives';
import { AppointmentActions, offeredActions } from './AppointmentActions';
import { CheckoutPrompt } from './CheckoutPrompt';
import { ConflictCheck, Summary } from './Matter';
import { MeetingDetail } from './MeetingDetail';
import { Proposal } from './Proposal';
import { ProposeMove } from './ProposeMove';
import { When } from './When';
import {
  DISPUTE_NOTES,
  otherParty,
  paymentNote,
  refundNote,
  statusBadge,
  statusNote,
} from './wording';

function Overview({ appointment, user }) {
  const note = statusNote(appointment, user);
  return (
    <Card>
      <When span={appointment} zone={user.timeZone}>
        <Badge {...statusBadge(appointment)} />
      </When>
      {note && <Hint>{note}</Hint>}
      {!appointment.proposal && (
        <ProposeMove
          appointment={appointment}
          user={user}
          kind="secondary"
          label="Propose a new time"
        />
      )}
      {!appointment.endedBy && (
        <>
          <Divider />
          <MeetingDetail appointment={appointment} role={user.role} />
        </>
      )}
    </Card>
  );
}

function OtherParty({ appointment, role }) {
  const otherId = role === 'client' ? appointment.lawyerId : appointment.clientId;
  // A message would invite the very story that a conflict check holds back.
  const links = [
    !isWithheld(appointment) && { label: 'Message', to: `/messages/with/${otherId}` },
    role === 'client' && { label: 'View profile', to: `/lawyers/${otherId}` },
  ].filter(Boolean);
  return (
    <Card>
      <Person {...otherParty(appointment, role)}>
        <Hint>{role === 'client' ? 'Lawyer' : 'Client'}</Hint>
      </Person>
      {links.length > 0 && (
        <Row wrap>
          {links.map((link) => (
            <Button key={link.to} grow kind="secondary" {...link} />
          ))}
        </Row>
      )}
    </Card>
  );
}

function Payment({ appointment, user }) {
  const { dispute } = appointment;
  const terms = refundNote(appointment, user);
  return (
    <Card
      title="Payment"
      gap="sm"
      accessory={<Text variant="subheading">{formatPrice(appointment)}</Text>}
    >
      <Text>{paymentNote(appointment, user.role)}</Text>
      {terms && <Hint>{terms}</Hint>}
      {dispute && <Banner message={DISPUTE_NOTES[dispute]} />}
    </Card>
  );
}

export function AppointmentScreen({ id }) {
  const user = useUser();
  const query = useAppointment(id);
  const shown = usableData(query);
  const isChecking = shown?.actions.includes('decline-conflict');
  const { main, rest } = offeredActions(shown ?? { actions: [] });
  const buttons = (names) =>
    names.length > 0 && <AppointmentActions names={names} appointment={shown} role={user.role} />;
  return (
    <Screen title="Appointment" footer={buttons(main)}>
      <QueryView query={query}>
        {(appointment) => (
          <>
            {appointment.payBy && <CheckoutPrompt appointment={appointment} />}
            {isChecking && <ConflictCheck appointment={appointment} />}
            {appointment.proposal && <Proposal appointment={appointment} user={user} />}
            <Overview appointment={appointment} user={user} />
            {user.role === 'client' && needsAnotherLawyer(appointment) && (
              <Alternatives appointment={appointment} />
            )}
            {!isChecking && (
              <>
                <OtherParty appointment={appointment} role={user.role} />
                <Summary appointment={appointment} role={user.role} />
              </>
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
            {buttons(rest)}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
