import { needsAnotherLawyer } from '../../../../common/appointments.js';
import { formatDateTime } from '../../../../common/dates.js';
import { toMillis } from '../../../../common/time.js';
import { inviteFor, isSuperseded } from '../../calendars/inviteService.js';

export const booking = {
  topic: 'appointments',
  tab: '/appointments',
  path: ({ subjectId }) => `/appointments/${subjectId}`,
  action: 'Open the appointment',
  mailAfter: 0,
};

// `hasReceipt` tells the party who acted too, since their calendar needs the invite as well.
const calendarChange = {
  ...booking,
  hasReceipt: true,
  invite: inviteFor,
  isOutdated: isSuperseded,
};

const timeOf =
  (field) =>
  ({ details, timeZone }) =>
    formatDateTime(details[field], timeZone);

const start = timeOf('startAt');
const deadline = timeOf('respondBy');
const proposedStart = timeOf('proposedStartAt');
const proposalDeadline = timeOf('proposalLapsesAt');

export const consultation = (notice) =>
  `consultation with ${notice.personName} on ${start(notice)}`;

const reminder = {
  ...booking,
  topic: 'reminders',
  text: (notice) => `You have a ${consultation(notice)}.`,
  isOutdated: (context, notice) =>
    context.clock.now() >= toMillis(notice.details.startAt) || isSuperseded(context, notice),
};

const CAUSES = {
  conflict: " after the lawyer's conflict check",
  deadline: ' because the request was not answered in time',
  payment: ' because the payment was refused',
  suspension: ' because the lawyer is no longer available on Counselhall',
};

function whatEnded(verb, notice) {
  const { endedBy } = notice.details;
  if (endedBy === notice.role) return `You ${verb} your ${consultation(notice)}.`;
  if (endedBy === 'client' || endedBy === 'lawyer') {
    return `${notice.personName} ${verb} your consultation on ${start(notice)}.`;
  }
  return `Your ${consultation(notice)} was ${verb}${CAUSES[endedBy] ?? ''}.`;
}

const whatFollows = ({ role, details }) =>
  role === 'client'
    ? [
        details.isWithheld && 'Your summary was never sent to the lawyer.',
        needsAnotherLawyer(details) && 'Open the appointment to look for a similar lawyer.',
      ].filter(Boolean)
    : [];

const ending = (verb) => (notice) => [whatEnded(verb, notice), ...whatFollows(notice)].join(' ');

export default {
  'appointment.requested': {
    ...booking,
    hasReceipt: true,
    title: 'Consultation requested',
    text: (notice) =>
      notice.role === 'lawyer'
        ? `${notice.personName} asks for a consultation on ${start(notice)}. Answer by ${deadline(notice)}.`
        : `You asked for a ${consultation(notice)}. You will have an answer by ${deadline(notice)}.`,
  },
  'appointment.cleared': {
    ...booking,
    // The lawyer's answer usually follows within minutes, and that is mailed.
    mailAfter: undefined,
    title: 'Conflict check cleared',
    text: (notice) => `${notice.personName} found no conflict, and can now read your summary.`,
  },
  'appointment.confirmed': {
    ...calendarChange,
    title: 'Consultation confirmed',
    text: (notice) => `Your ${consultation(notice)} is confirmed.`,
  },
  'appointment.moved': {
    ...calendarChange,
    title: 'Consultation moved',
    text: (notice) =>
      notice.details.status === 'requested'
        ? `The request is now for a ${consultation(notice)}. It must still be accepted by ${deadline(notice)}.`
        : `Your consultation with ${notice.personName} is now on ${start(notice)}.`,
  },
  'move.proposed': {
    ...booking,
    title: 'New time proposed',
    text: (notice) =>
      `${notice.personName} asks to move your consultation from ${start(notice)} to ${proposedStart(notice)}. It stays as it is unless you accept by ${proposalDeadline(notice)}.`,
  },
  'move.declined': {
    ...booking,
    title: 'New time declined',
    text: (notice) =>
      `${notice.personName} declined the new time. Your consultation stays on ${start(notice)}.`,
  },
  'move.withdrawn': {
    ...booking,
    title: 'New time withdrawn',
    text: (notice) =>
      `${notice.personName} no longer asks to move. Your consultation stays on ${start(notice)}.`,
  },
  'appointment.cancelled': {
    ...calendarChange,
    title: 'Consultation cancelled',
    text: ending('cancelled'),
  },
  'appointment.declined': { ...booking, title: 'Consultation declined', text: ending('declined') },
  'appointment.completed': {
    ...booking,
    title: 'How was your consultation?',
    text: (notice) => `Your ${consultation(notice)} is complete. A review helps others choose.`,
  },
  'appointment.no_show': {
    ...booking,
    title: 'Consultation marked as missed',
    text: (notice) =>
      `${notice.personName} recorded that you did not attend on ${start(notice)}. If you paid and it was the lawyer who did not attend, report it within 3 days of the end.`,
  },
  'appointment.disputed': {
    ...booking,
    title: 'Consultation reported as missed',
    text: (notice) =>
      `${notice.personName} reported that you did not attend on ${start(notice)}. A moderator will decide on a refund.`,
  },
  'reminder.day': { ...reminder, title: 'Consultation within 24 hours' },
  'reminder.hour': { ...reminder, title: 'Consultation within the hour' },
};
