import calendarBlank from '@iconify-icons/mdi/calendar-blank-outline';
import { useState } from 'react';
import { LIVE_STATUSES } from '../../../common/appointments.js';
import { Badge } from '../../components/Badge';
import { ListCard } from '../../components/Card';
import { DateTile } from '../../components/DateTile';
import { LawyerStanding } from '../../components/LawyerStanding';
import { Column, Row } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { Hint, Text } from '../../components/Text';
import { useUser } from '../../hooks/useAccount';
import { useAppointments } from '../../hooks/useAppointments';
import { useUnreadSubjects } from '../../hooks/useNotices';
import { formatTimeRange } from '../../utils/dates';
import { PastChanges } from './PastChanges';
import { UnmarkedPrompt } from './UnmarkedPrompt';
import { MODES, otherParty, PROPOSAL_BADGE, statusBadge } from './wording';

const PERIODS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

const NOTHING_AHEAD = {
  client: {
    hint: 'When you book a consultation, it appears here.',
    action: { label: 'Find a lawyer', to: '/find' },
  },
  lawyer: {
    hint: 'Requests from clients appear here.',
    action: { label: 'Check your availability', kind: 'secondary', to: '/me/availability' },
  },
};

const NOTHING_PAST = { hint: 'Finished, declined and cancelled appointments are kept here.' };

function AppointmentCard({ appointment, hasNews }) {
  const { role, timeZone } = useUser();
  return (
    <ListCard to={`/appointments/${appointment.id}`}>
      <Row gap="md">
        <DateTile
          instant={appointment.startAt}
          zone={timeZone}
          isStrong={LIVE_STATUSES.includes(appointment.status)}
        />
        <Column gap="xs" grow>
          <Text variant="strong">{otherParty(appointment, role).name}</Text>
          <Hint>{`${formatTimeRange(appointment, timeZone)} · ${MODES[appointment.mode].label}`}</Hint>
          <Row wrap>
            <Badge {...statusBadge(appointment)} />
            {appointment.actions.includes('clear') && <Badge label="Conflict check" tone="info" />}
            {appointment.actions.includes('complete') && <Badge label="To mark" tone="warning" />}
            {appointment.proposal && <Badge {...PROPOSAL_BADGE} />}
            {hasNews && <Badge label="New" tone="info" />}
          </Row>
        </Column>
      </Row>
    </ListCard>
  );
}

export function AppointmentsScreen() {
  const { role } = useUser();
  const [when, setWhen] = useState('upcoming');
  const appointments = useAppointments(when);
  const changed = useUnreadSubjects('/appointments');
  const header = (
    <>
      <LawyerStanding />
      {role === 'lawyer' && <UnmarkedPrompt />}
      <Segments label="Period" options={PERIODS} value={when} onChange={setWhen} />
      {when === 'upcoming' && (
        <PastChanges upcoming={appointments} changed={changed} onShow={() => setWhen('past')} />
      )}
    </>
  );
  return (
    <Screen title="Appointments" scrolls={false}>
      <PagedList
        query={appointments}
        header={header}
        renderItem={(appointment) => (
          <AppointmentCard appointment={appointment} hasNews={changed.has(appointment.id)} />
        )}
        empty={{
          icon: calendarBlank,
          title: `No ${when} appointments`,
          ...(when === 'past' ? NOTHING_PAST : NOTHING_AHEAD[role]),
        }}
      />
    </Screen>
  );
}
