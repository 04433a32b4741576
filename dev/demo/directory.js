import { findOrCreateUser } from '../../backend/queries/accounts/users.js';
import { updateAccount } from '../../backend/services/accounts/accountService.js';
import { bookAppointment } from '../../backend/services/appointments/bookingService.js';
import { leaveReview } from '../../backend/services/appointments/reviewService.js';
import {
  acceptRequest,
  markCompleted,
} from '../../backend/services/appointments/transitionService.js';
import { listSlots, saveAvailability } from '../../backend/services/lawyers/availabilityService.js';
import { saveLawyerProfile } from '../../backend/services/lawyers/profileService.js';
import { decideOnLawyer } from '../../backend/services/lawyers/verificationService.js';
import { DAY } from '../../common/time.js';
import { DEMO_CLIENTS, DEMO_LAWYERS, demoEmail } from './people.js';

const REVIEW_TEXTS = [
  'Explained my options in plain words and told me what to do first.',
  'On time, well prepared and honest about my chances.',
  'Helpful, though I would have liked a few more minutes.',
];

export async function addPerson(context, role, person) {
  const { displayName, city, timeZone, lat, lng } = person;
  const user = await findOrCreateUser(context.db, demoEmail(person), context.clock.now());
  return updateAccount(context, user, { role, displayName, city, timeZone, lat, lng });
}

async function addLawyer(context, moderator, demo, index) {
  const {
    bio,
    practiceAreas,
    jurisdiction,
    languages = ['English'],
    feeCents,
    consultMinutes,
  } = demo;
  const lawyer = await addPerson(context, 'lawyer', {
    ...demo,
    lat: Number((demo.lat + index / 50).toFixed(2)),
  });
  await saveLawyerProfile(context, lawyer, {
    bio,
    practiceAreas,
    jurisdiction,
    languages,
    feeCents,
    consultMinutes,
    barNumber: `DEMO-${1041 + index}`,
    officeAddress: `${120 + index} Example Street, ${demo.city}`,
  });
  const rules = [1, 2, 3, 4, 5].flatMap((weekday) =>
    [9, 14].map((hour) => ({
      weekday,
      startMin: hour * 60,
      endMin: (hour + 3) * 60,
      slotMinutes: consultMinutes,
    })),
  );
  await saveAvailability(context, lawyer, { rules, blockedDates: [] });
  if (!demo.isWaiting) await decideOnLawyer(context, moderator, lawyer.id, { status: 'verified' });
  return { ...lawyer, feeCents };
}

/** Books and accepts the lawyer's first slot, moves the clock to its end, and gives its id. */
export async function addPastConsultation(context, lawyer, client) {
  const [{ startAt, endAt }] = (await listSlots(context, lawyer)).items;
  const { id } = await bookAppointment(context, client, {
    lawyerId: lawyer.id,
    startAt,
    mode: 'in_person',
    summary: 'I would like to understand my options.',
  });
  await acceptRequest(context, lawyer, id);
  context.clock.set(endAt);
  return id;
}

async function addReviewedConsultation(context, lawyer, client, review) {
  const id = await addPastConsultation(context, lawyer, client);
  await markCompleted(context, lawyer, id);
  await leaveReview(context, client, id, review);
}

export async function seedDirectory(context, moderator) {
  const clients = await Promise.all(DEMO_CLIENTS.map((demo) => addPerson(context, 'client', demo)));
  const lawyers = [];
  for (const demo of DEMO_LAWYERS) {
    context.clock.advance(-30 * DAY);
    const lawyer = await addLawyer(context, moderator, demo, lawyers.length);
    for (const [index, stars] of demo.stars.entries()) {
      await addReviewedConsultation(context, lawyer, clients[index], {
        stars,
        text: REVIEW_TEXTS[index],
        showName: index === 1,
      });
    }
    lawyers.push(lawyer);
    context.clock.reset();
  }
  return { lawyers, clients };
}
