import { LIVE_STATUSES } from '../../../common/appointments.js';
import { Detail } from '../../components/Detail';
import { CallDetail } from '../call/CallDetail';
import { MODES } from './wording';

function howToMeet({ mode, phone, officeAddress }, role) {
  if (mode === 'phone')
    return role === 'client' ? `The lawyer calls you on ${phone}` : `Call the client on ${phone}`;
  return officeAddress ?? 'The lawyer has not listed an office. Agree on a place together.';
}

export function MeetingDetail({ appointment, role }) {
  const { mode, status, phone, officeAddress } = appointment;
  if (mode === 'video') return <CallDetail appointment={appointment} />;
  const isLive = LIVE_STATUSES.includes(status);
  return (
    <Detail
      {...MODES[mode]}
      value={isLive ? howToMeet(appointment, role) : (phone ?? officeAddress)}
    />
  );
}
