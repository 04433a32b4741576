import assert from 'node:assert/strict';
import { inspect } from 'node:util';
import { endOf, fateOf, isEarned, isLive, isOver, UNPROMPTED } from './rules.js';

// What a booking's parties can see of it. The model is never told where its money is.
const SIGHTINGS = `
  SELECT a.id, status, ended_by, start_at, proposed_start_at, proposed_by, asked_late, dispute,
    presented_at IS NOT NULL AS is_shown, calendar_sequence > 0 AS was_accepted,
    EXISTS (SELECT FROM audit_log WHERE target_id = a.id AND action = 'payment.refunded')
      AS was_overruled
  FROM appointments a JOIN payments ON appointment_id = a.id WHERE a.id = ANY ($1)`;

const SEEN_AS_IS = [
  'status',
  'endedBy',
  'askedLate',
  'dispute',
  'isShown',
  'wasAccepted',
  'wasOverruled',
];

const looksLike = (row) => (state) =>
  row
    ? SEEN_AS_IS.every((field) => state[field] === row[field]) &&
      state.start === row.startAt.getTime() &&
      state.proposal?.start === row.proposedStartAt?.getTime() &&
      (state.proposal?.by ?? null) === row.proposedBy
    : state.status === 'removed';

/**
 * Every state that can follow from simultaneous events, in any order that explains their replies.
 * An event is `done`, `refused`, or `unknown` because its server died.
 */
function statesAfter(states, events, facts) {
  const visited = new Set();
  const reached = [];
  function explore(state, left) {
    const key = JSON.stringify([state, left]);
    if (visited.has(key)) return;
    visited.add(key);
    if (left.length === 0) reached.push(state);
    for (const rule of UNPROMPTED) {
      const change = rule(state, facts);
      if (change) explore({ ...state, ...change }, left);
    }
    for (const index of left) {
      const { rule, outcome, ...event } = events[index];
      const change = rule(state, { ...event, ...facts });
      const rest = left.filter((other) => other !== index);
      if (change && outcome !== 'refused') explore({ ...state, ...change }, rest);
      if (outcome === 'unknown' || (outcome === 'refused' && !change)) explore(state, rest);
    }
  }
  for (const state of states) explore(state, [...events.keys()]);
  return reached;
}

function assertNoOverlap(bookings) {
  const busyUntil = new Map();
  const live = bookings.filter(({ states }) => isLive(states[0]));
  for (const { id, client, lawyer, states } of live.sort(
    (a, b) => a.states[0].start - b.states[0].start,
  )) {
    for (const person of [client, lawyer]) {
      assert.ok(states[0].start >= (busyUntil.get(person) ?? 0), `${id} overlaps another booking`);
      busyUntil.set(person, endOf(states[0]));
    }
  }
}

/** Each booking that a client was told of, with the states that it can be in: nearly always one. */
export function createModel({ world, payments, count }) {
  const bookings = new Map();
  const now = () => world.clock.now().getTime();
  const factsOf = ({ id, states }) => ({
    now: now(),
    card: states[0].cents > 0 ? payments.cardOf(id) : 'succeed',
  });
  const all = () => [...bookings.values()];
  const open = () => all().filter(({ states, events }) => events[0] || !isOver(states[0], now()));

  function follow(booking, row) {
    const { id, states, events } = booking;
    const facts = factsOf(booking);
    booking.states = statesAfter(states, events, facts).filter(looksLike(row));
    booking.events = [];
    if (booking.states.length === 0)
      assert.fail(`No rule explains ${inspect({ id, states, events, facts, row }, { depth: 4 })}`);
    if (row?.endedBy && !states[0].endedBy) count(`ended by ${row.endedBy}`);
    if (row && row.dispute !== states[0].dispute) count(`dispute ${row.dispute}`);
  }

  return {
    all,
    open,
    find: (id) => bookings.get(id),
    add: (id, parties, state) => bookings.set(id, { id, ...parties, states: [state], events: [] }),

    /** Applies the events since the last check, and holds the appointments to the result. */
    async check(checked = open()) {
      const ids = checked.map(({ id }) => id);
      const rows = new Map((await world.query(SIGHTINGS, ids)).map((row) => [row.id, row]));
      for (const booking of checked) follow(booking, rows.get(booking.id));
      assertNoOverlap(checked);
    },

    /** Where each booking's money must end up, and whether the lawyer has earned it by now. */
    entries: () =>
      all().map((booking) => {
        const [state] = booking.states;
        const facts = factsOf(booking);
        const [fate, other] = new Set(booking.states.map((each) => fateOf(each, facts.card)));
        if (other) assert.fail(`The model cannot choose among ${inspect(booking.states)}`);
        return {
          id: booking.id,
          payerId: booking.client.id,
          lawyerId: booking.lawyer.id,
          cents: state.cents,
          fate,
          isEarned: isEarned(state, facts),
        };
      }),
  };
}
