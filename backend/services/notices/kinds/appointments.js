import { formatDateTime } from '../../../../common/dates.js';
import { toMillis } from '../../../../common/time.js';
import { inviteFor, isSuperseded } from '../../calendars/inviteService.js';

const booking = {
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

const start = ({ details, timeZone }) => formatDateTime(details.startAt, timeZone);

const consultation = (notice) => `consultation with ${notice.personName} on ${start(notice)}`;

const reminder = {
  ...booking,
  topic: 'reminders',
  text: (notice) => `You have a ${consultation(notice)}.`,
  isOutdated: (context, notice) =>
    context.clock.now() >= toMillis(notice.details.startAt) || isSuperseded(context, notice),
};

const CAUSES = {
  deadline: ' because the request was not answered in time',
  payment: ' because the payment was refused',
  suspension: ' because the lawyer is no longer available on Counselhall',
};

const ending = (verb) => (notice) => {
  const { endedBy } = notice.details;
  if (endedBy === notice.role) return `You ${verb} your ${consultation(notice)}.`;
  if (endedBy === 'client' || endedBy === 'lawyer') {
    return `${notice.personName} ${verb} your consultation on ${start(notice)}.`;
  }
  return `Your ${consultation(notice)} was ${verb}${CAUSES[endedBy] ?? ''}.`;
};

export default {
  'appointment.requested': {
    ...booking,
    hasReceipt: true,
    title: 'Consultation requested',
    text(notice) {
      const deadline = formatDateTime(notice.details.respondBy, notice.timeZone);
      return notice.role === 'lawyer'
        ? `${notice.personName} asks for a consultation on ${start(notice)}. Answer by ${deadline}.`
        : `You asked for a ${consultation(notice)}. You will have an answer by ${deadline}.`;
    },
  },
  'appointment.confirmed': {
    ...calendarChange,
    title: 'Consultation confirmed',
    text: (notice) => `Your ${consultation(notice)} is confirmed.`,
  },
  'appointment.moved': {
    ...calendarChange,
    title: 'Consultation moved',
    text: (notice) => `Your consultation with ${notice.personName} is now on ${start(notice)}.`,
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
