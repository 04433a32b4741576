import { ROOM_REFUSALS } from '../../../common/calls.js';
import { formatDateTime, formatTime } from '../../utils/dates';

export const roomNote = ({ state, opensAt, closesAt }, zone) =>
  ({
    unconfirmed: `Once the request is accepted, you both join from this page. ${ROOM_REFUSALS.early}`,
    early: `The room opens ${formatDateTime(opensAt, zone)}.`,
    open: `The room is open until ${formatTime(closesAt, zone)}.`,
    closed: 'The room is closed.',
  })[state];

export const joinedAt = (call, role) => call[`${role}JoinedAt`];

export const joinLabel = (call, role) => (joinedAt(call, role) ? 'Rejoin call' : 'Join call');
