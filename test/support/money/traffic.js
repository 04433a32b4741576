import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE } from '../../../common/time.js';
import { ACTIONS, newRequest, proposalOf, refundIfStuck } from './rules.js';

const EITHER_PARTY = { cancel: 1, 'accept-move': 8, 'decline-move': 2, 'withdraw-move': 2 };

/** Who tries what, and how often. */
const CHOICES = Object.entries({
  client: { ...EITHER_PARTY, cancel: 2, 'propose-move': 2, dispute: 8 },
  lawyer: {
    ...EITHER_PARTY,
    'propose-move': 2,
    accept: 24,
    decline: 2,
    clear: 10,
    'decline-conflict': 4,
    complete: 4,
    'no-show': 2,
  },
  moderator: { refund: 5, dismiss: 5 },
}).flatMap(([by, weights]) =>
  Object.entries(weights).flatMap(([action, weight]) => Array(weight).fill({ by, action })),
);

/** What a reply says of an event. A refusal that the model has no opinion on gives nothing. */
function outcomeOf(reply) {
  if (!reply) return 'unknown';
  if (reply.status === 200 || reply.status === 402) return 'done';
  assert.ok([400, 401, 404, 409].includes(reply.status), JSON.stringify(reply.body));
  return ['wrong_state', 'not_found'].includes(reply.body.error.code) ? 'refused' : null;
}

/** Gives a function that plans one round of requests, each as a function that sends it. */
export function createTraffic({ world, servers, payments, model, random, count }, people) {
  const { moderator } = people;
  const now = () => world.clock.now().getTime();
  const sometimesTwice = (send) => Promise.all([send(), random.chance(0.1) && send()]);

  function pickStart({ minutes }) {
    const length = minutes * MINUTE;
    return Math.ceil((now() + 2 * HOUR + random.below(58 * HOUR)) / length) * length;
  }

  function booking() {
    const [client, lawyer] = [people.pick('client'), people.pick('lawyer')];
    const state = newRequest(lawyer, pickStart(lawyer), random.chance(0.1), now());
    const body = {
      lawyerId: lawyer.id,
      startAt: new Date(state.start),
      mode: 'video',
      summary: 'A question about my lease.',
      otherParties: state.isWithheld ? [] : null,
    };
    const request = [client, 'post', '/appointments', body, { 'Idempotency-Key': randomUUID() }];
    return () =>
      sometimesTwice(async () => {
        const reply = await servers.insist([201, 401, 402, 404, 409], ...request);
        if (reply.status === 201) model.add(reply.body.id, { client, lawyer }, state);
        else count(`booking refused: ${reply.body.error.code}`);
      });
  }

  function send(target, { by, action, start }) {
    const [person, path, body] =
      by === 'moderator'
        ? [moderator, '/moderation/payments', { reason: 'Both sides were heard.' }]
        : [target[by], '/appointments', { startAt: new Date(start) }];
    return servers.send(person, 'post', `${path}/${target.id}/${action}`, body);
  }

  async function attempt(target, event) {
    const reply = await send(target, event);
    const outcome = outcomeOf(reply);
    const isRefund = event.action === 'refund' && outcome !== 'refused';
    const rule = isRefund ? refundIfStuck : ACTIONS[event.action];
    if (outcome) target.events.push({ ...event, rule, outcome });
    if (outcome === 'done') count(event.action);
    return reply;
  }

  /** Mostly something that the rules allow, and now and then anything at all. */
  function pickEvent({ lawyer, states: [state] }) {
    const [time, fresh] = [now(), pickStart(lawyer)];
    const events = CHOICES.map((choice) => ({
      ...choice,
      now: time,
      start: choice.action === 'propose-move' ? fresh : (state.proposal?.start ?? fresh),
    }));
    const allowed = events.filter((event) => ACTIONS[event.action](state, event));
    return random.pick(allowed.length > 0 && random.chance(0.9) ? allowed : events);
  }

  function chanceOfAction(state) {
    if (!state.isShown) return 0.2;
    if (state.status === 'requested' || state.dispute === 'open' || proposalOf(state, now()))
      return 0.7;
    return state.status === 'confirmed' ? 0.08 : 0.01;
  }

  function actionsOn(target) {
    if (!random.chance(chanceOfAction(target.states[0]))) return [];
    const events = Array.from({ length: random.pick([1, 1, 1, 1, 2, 3]) }, () => pickEvent(target));
    return () => Promise.all(events.map((event) => attempt(target, event)));
  }

  const checkoutOf = ({ id, states }) =>
    !states[0].isShown && random.chance(0.7) ? () => payments.finishCheckout(id) : [];

  const listed = async (path) => (await servers.insist([200], moderator, 'get', path)).body.items;

  async function handleStuckPayment() {
    const stuck = (await listed('/moderation/payments')).filter(({ openCall }) => openCall);
    const target = model.find(random.pick(stuck)?.id);
    if (!target) return;
    const event = { by: 'moderator', action: random.pick(['retry', 'refund', 'refund']) };
    const reply = await (event.action === 'retry' ? send : attempt)(target, event);
    if (outcomeOf(reply) === 'done') count(`stuck payment: ${event.action}`);
  }

  async function payOut() {
    const balance = random.pick(await listed('/moderation/balances'));
    if (!balance) return;
    const path = `/moderation/balances/${balance.id}/payouts`;
    const body = { amountCents: balance.owedCents, number: balance.nextNumber };
    await sometimesTwice(async () => {
      const { status } = await servers.insist([201, 409], moderator, 'post', path, body);
      if (status === 201) count('payout');
    });
  }

  return (bookings) =>
    [
      ...Array.from({ length: bookings }, booking),
      ...model.open().flatMap((target) => [actionsOn(target), checkoutOf(target)].flat()),
      ...people.changes(),
      handleStuckPayment,
      payOut,
    ]
      .map((request) => ({ request, place: random.fraction() }))
      .sort((a, b) => a.place - b.place)
      .map(({ request }) => request);
}
