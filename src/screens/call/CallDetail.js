import accountCheck from '@iconify-icons/mdi/account-check-outline';
import { Button } from '../../components/Button';
import { Detail } from '../../components/Detail';
import { Text } from '../../components/Text';
import { useUser } from '../../hooks/useAccount';
import { useCallEntrance } from '../../hooks/useCallEntrance';
import { formatTime } from '../../utils/dates';
import { MODES } from '../appointments/wording';
import { joinedAt, joinLabel, roomNote } from './wording';

const ROLES = ['client', 'lawyer'];

function Attendance({ appointment, user }) {
  const { call, endedBy } = appointment;
  const wasDue = call.state === 'closed' && !endedBy;
  if (!wasDue && !ROLES.some((role) => joinedAt(call, role))) return null;

  function describe(role) {
    const [name, has] = role === user.role ? ['You', 'have'] : [appointment[`${role}Name`], 'has'];
    const instant = joinedAt(call, role);
    if (instant) return `${name} joined at ${formatTime(instant, user.timeZone)}`;
    return call.state === 'open' ? `${name} ${has} not joined yet` : `${name} did not join`;
  }

  return (
    <Detail icon={accountCheck} label="Who joined">
      {ROLES.map((role) => (
        <Text key={role}>{describe(role)}</Text>
      ))}
    </Detail>
  );
}

/** A video appointment's room: when it is open, who came, and the way in. */
export function CallDetail({ appointment }) {
  const user = useUser();
  const { id, call } = appointment;
  const entrance = useCallEntrance(id);
  const way = {
    early: { label: 'Check camera and microphone', kind: 'secondary' },
    open: { label: joinLabel(call, user.role), icon: MODES.video.icon },
  }[call.state];
  return (
    <>
      <Detail {...MODES.video} value={roomNote(call, user.timeZone)} />
      <Attendance appointment={appointment} user={user} />
      {way && <Button {...way} needsNetwork isBusy={entrance.isBusy} onPress={entrance.run} />}
    </>
  );
}
