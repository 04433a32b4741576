import { randomUUID } from 'node:crypto';
import { findOrCreateUser } from '../../backend/queries/accounts/users.js';
import { makeModerator } from '../../backend/services/accounts/accountService.js';
import { startSession } from '../../backend/services/accounts/sessionService.js';
import { createCaller, ok } from './http.js';

export const uniqueEmail = () => `${randomUUID().slice(0, 13)}@example.com`;

export const MONDAY_MORNING = { weekday: 1, startMin: 540, endMin: 720, slotMinutes: 60 };

export const ALL_WEEK = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
  weekday,
  startMin: 0,
  endMin: 1440,
  slotMinutes: 60,
}));

export const profileFields = (overrides) => ({
  bio: 'Advice in plain words.',
  practiceAreas: ['Family'],
  jurisdiction: 'New York',
  barNumber: randomUUID().slice(0, 8),
  languages: ['English'],
  feeCents: 20_000,
  consultMinutes: 60,
  ...overrides,
});

/** A signed-in caller with `id` and `email`. The sign-in mail has tests of its own. */
export async function signIn({ context, url }, email = uniqueEmail()) {
  const { id } = await findOrCreateUser(context.db, email, context.clock.now());
  return { ...createCaller(url, await startSession(context, id)), id, email };
}

async function createMember(world, { email, ...fields }) {
  const member = await signIn(world, email);
  const { displayName } = await ok(
    member.patch('/me', { city: 'Albany', timeZone: 'America/New_York', ...fields }),
  );
  return { ...member, displayName };
}

export const createClient = (world, fields) =>
  createMember(world, { role: 'client', displayName: 'Test Client', ...fields });

export async function createModerator(world) {
  const email = uniqueEmail();
  await makeModerator(world.context, email);
  return createMember(world, { email, displayName: 'Test Moderator' });
}

/** A lawyer open on Monday mornings. `fields` may hold any account or profile field. */
export async function createLawyer(
  world,
  { verified = true, rules = [MONDAY_MORNING], ...fields } = {},
) {
  const lawyer = await createMember(world, {
    role: 'lawyer',
    displayName: 'Test Lawyer',
    ...fields,
  });
  const profile = profileFields(fields);
  await ok(lawyer.put('/me/lawyer-profile', profile));
  await ok(lawyer.put('/me/availability', { rules, blockedDates: [] }));
  if (verified) await ok(setStatus(world, lawyer, 'verified'));
  return { ...lawyer, profile };
}

export async function setStatus(world, lawyer, status, reason) {
  const moderator = await createModerator(world);
  return moderator.put(`/moderation/lawyers/${lawyer.id}/status`, { status, reason });
}

export const slotStarts = async (viewer, lawyer) =>
  (await ok(viewer.get(`/lawyers/${lawyer.id}/slots`))).items.map(({ startAt }) => startAt);

/** Asks for the lawyer's first open slot, unless `fields` names a `startAt`. */
export async function book(client, lawyer, fields = {}, headers = {}) {
  const startAt = fields.startAt ?? (await slotStarts(client, lawyer))[0];
  const booking = {
    lawyerId: lawyer.id,
    startAt,
    mode: 'video',
    summary: 'A question about my lease.',
  };
  return client.post('/appointments', { ...booking, ...fields }, headers);
}

export const act = (person, appointment, action, body) =>
  person.post(`/appointments/${appointment.id}/${action}`, body);

/** `{client, lawyer, appointment}` in `status`. Completing one moves the clock to its end. */
export async function createAppointment(
  world,
  { status = 'requested', client, lawyer, ...fields } = {},
) {
  client ??= await createClient(world);
  lawyer ??= await createLawyer(world);
  let appointment = await ok(book(client, lawyer, fields));
  if (status !== 'requested') appointment = await ok(act(lawyer, appointment, 'accept'));
  if (status === 'completed') {
    world.clock.set(appointment.endAt);
    appointment = await ok(act(lawyer, appointment, 'complete'));
  }
  return { client, lawyer, appointment };
}

/** An appointment whose client says that the lawyer did not attend. The clock moves to its end. */
export async function createDispute(world, fields) {
  const booked = await createAppointment(world, { status: 'confirmed', ...fields });
  world.clock.set(booked.appointment.endAt);
  await ok(act(booked.client, booked.appointment, 'dispute'));
  return booked;
}

export const payOut = (moderator, lawyer, amountCents, fields) =>
  moderator.post(`/moderation/balances/${lawyer.id}/payouts`, {
    amountCents,
    number: 1,
    ...fields,
  });

/** A new client's review of the lawyer. The clock ends where it started. */
export async function createReview(world, lawyer, review) {
  const now = world.clock.now();
  const { client, appointment } = await createAppointment(world, { lawyer, status: 'completed' });
  const stored = await ok(act(client, appointment, 'review', review));
  world.clock.set(now);
  return { client, appointment, review: stored };
}
