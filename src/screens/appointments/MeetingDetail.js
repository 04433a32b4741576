import { Detail } from '../../components/Detail';
import { MODES } from './wording';

function howToMeet({ mode, phone, officeAddress }, role) {
  if (mode === 'phone')
    return role === 'client' ? `The lawyer calls you on ${phone}` : `Call the client on ${phone}`;
  if (mode === 'in_person')
    return officeAddress ?? 'The lawyer has not listed an office. Agree on a place together.';
  return 'Once the appointment is confirmed, you both join the call from this page.';
}

export function MeetingDetail({ appointment, role }) {
  return <Detail {...MODES[appointment.mode]} value={howToMeet(appointment, role)} />;
}
