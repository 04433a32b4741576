import { randomUUID } from 'node:crypto';
import { answerDeadline, availableActions } from '../../../common/appointments.js';
import { roomOf } from '../../../common/calls.js';
import { after, HOUR } from '../../../common/time.js';
import { onePage, Refusal } from './apiStandIn';

const account = (fields) => ({
  id: randomUUID(),
  email: 'person@example.com',
  city: 'Albany',
  lat: null,
  lng: null,
  timeZone: 'America/New_York',
  photoUrl: null,
  currency: 'USD',
  lawyerProfile: null,
  ...fields,
});

export const LAWYER_PROFILE = {
  id: randomUUID(),
  displayName: 'Test Lawyer',
  photoUrl: null,
  city: 'Albany',
  jurisdiction: 'New York',
  barNumber: '4417023',
  practiceAreas: ['Family'],
  languages: ['English'],
  bio: 'Advice in plain words.',
  ratingAvg: null,
  ratingCount: 0,
  feeCents: 20_000,
  currency: 'USD',
  consultMinutes: 60,
  distanceKm: null,
  priceCents: 20_000,
  nextOpenAt: null,
  isSaved: false,
  licences: [
    { jurisdiction: 'New York', barNumber: '4417023', verifiedAt: '2027-01-04T12:00:00Z' },
  ],
  status: 'verified',
  hasHours: true,
};

export const NEWCOMER = account({ role: null, displayName: null, city: null });
export const CLIENT = account({ role: 'client', displayName: 'Test Client' });
export const LAWYER = account({
  id: LAWYER_PROFILE.id,
  role: 'lawyer',
  displayName: 'Test Lawyer',
  lawyerProfile: LAWYER_PROFILE,
});

export const SLOTS = ['2099-02-02T14:00:00.000Z', '2099-02-02T15:00:00.000Z'].map((startAt) => ({
  startAt,
  endAt: after(startAt, HOUR),
  priceCents: 20_000,
}));

/** One lawyer with two slots, as `user` would see them through the API. */
export function createMarketplace(signedIn) {
  const user = { ...signedIn };
  const appointments = [];
  const isTaken = ({ startAt }) => appointments.some((each) => each.startAt === startAt);
  const find = ({ id }) => appointments.find((each) => each.id === id);
  const view = (appointment) => ({
    ...appointment,
    call: roomOf(appointment, Date.now()),
    actions: availableActions(appointment, user.role, Date.now()),
  });

  function book(booking) {
    if (isTaken(booking))
      throw new Refusal(409, 'slot_taken', 'Slot just taken', { startAt: 'Slot just taken' });
    appointments.push({
      id: randomUUID(),
      lawyerId: LAWYER.id,
      lawyerName: LAWYER.displayName,
      clientName: CLIENT.displayName,
      mode: 'video',
      status: 'requested',
      paymentStatus: 'held',
      currency: 'USD',
      isRefundable: true,
      respondBy: answerDeadline(Date.now(), booking.startAt),
      ...SLOTS.find(({ startAt }) => startAt === booking.startAt),
      ...booking,
    });
    return view(appointments.at(-1));
  }

  const routes = {
    'GET /me': () => user,
    'PATCH /me': ({ body }) => Object.assign(user, body),
    'POST /lawyers/query': () => onePage([LAWYER_PROFILE]),
    'GET /lawyers/:id': () => LAWYER_PROFILE,
    'GET /lawyers/:id/reviews': () => onePage([]),
    'GET /lawyers/:id/slots': () => onePage(SLOTS.filter((slot) => !isTaken(slot))),
    'POST /appointments': ({ body }) => book(body),
    'GET /appointments': ({ query }) =>
      onePage(query.when === 'unmarked' ? [] : appointments.map(view)),
    'GET /appointments/:id': ({ params }) => view(find(params)),
    'POST /appointments/:id/accept': ({ params }) =>
      view(Object.assign(find(params), { status: 'confirmed', paymentStatus: 'captured' })),
  };
  return { user, appointments, book, routes };
}
