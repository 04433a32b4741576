import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { LIVE_STATUSES } from '../../common/appointments.js';
import { openSlots } from '../../common/slots.js';
import { toMillis } from '../../common/time.js';
import { slotStartsByLuxon } from '../support/luxonSlots.js';

const CASES = JSON.parse(readFileSync(new URL('../fixtures/slot-cases.json', import.meta.url)));

const starts = (...args) => openSlots(...args).map(({ start }) => start);

for (const { name, now, appointments, expected, ...schedule } of CASES) {
  test(name, () => {
    const booked = appointments.filter(({ status }) => LIVE_STATUSES.includes(status));
    assert.deepEqual(starts(schedule, booked, now), expected.map(toMillis));
  });
}

test('slots agree with luxon, in odd zones and around clock changes', () => {
  const zones = [
    'America/New_York',
    'America/Santiago',
    'America/Havana',
    'Europe/Dublin',
    'Australia/Lord_Howe',
    'Africa/Casablanca',
    'Pacific/Chatham',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
  ];
  const example = fc.record({
    timeZone: fc.constantFrom(...zones),
    now: fc.noBias(fc.integer({ min: toMillis('2027-01-01'), max: toMillis('2028-01-01') })),
    startMin: fc.nat(200),
    endMin: fc.oneof(fc.integer({ min: 201, max: 260 }), fc.constant(1440)),
    slotMinutes: fc.integer({ min: 15, max: 120 }),
  });
  fc.assert(
    fc.property(example, ({ timeZone, now, ...range }) => {
      const schedule = {
        timeZone,
        blockedDates: [],
        rules: [0, 3, 6].map((weekday) => ({ weekday, ...range })),
      };
      assert.deepEqual(starts(schedule, [], now), slotStartsByLuxon(schedule, now));
    }),
    { seed: 1, numRuns: 400 },
  );
});

test('a skipped hour never makes two ranges offer the same time', () => {
  const rules = [
    [90, 150],
    [180, 240],
  ].map(([startMin, endMin]) => ({ weekday: 0, startMin, endMin, slotMinutes: 30 }));
  const schedule = { timeZone: 'America/New_York', rules, blockedDates: ['2027-03-21'] };
  assert.deepEqual(
    starts(schedule, [], '2027-03-10T12:00:00Z'),
    ['06:30', '07:00', '07:30'].map((time) => toMillis(`2027-03-14T${time}Z`)),
  );
});
