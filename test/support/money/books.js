import assert from 'node:assert/strict';

const FATES = { released: 'uncharged', failed: 'uncharged' };

const fateAt = (status) => FATES[status] ?? status;

function totals(entries, keyOf) {
  const sums = {};
  for (const entry of entries.filter(({ cents }) => cents > 0))
    sums[keyOf(entry)] = (sums[keyOf(entry)] ?? 0) + entry.cents;
  return sums;
}

const byLawyer = (entries) => totals(entries, ({ lawyerId }) => lawyerId);
const earnings = (expected) => byLawyer(expected.filter(({ isEarned }) => isEarned));

const readPayouts = (world) => world.query('SELECT lawyer_id, amount_cents AS cents FROM payouts');

export const centsByFate = (entries) => totals(entries, ({ fate }) => fate);

export async function assertNothingPaidEarly({ world, model }) {
  const earned = earnings(model.entries());
  for (const [lawyerId, cents] of Object.entries(byLawyer(await readPayouts(world))))
    assert.ok(cents <= earned[lawyerId], `${lawyerId} was paid more than they have earned`);
}

/** The model's books, ours and the payment service's, each as `{id, payerId, cents, fate}`. */
export async function readBooks({ world, model, payments }) {
  const ledger = await world.query(
    'SELECT appointment_id, payer_id, amount_cents, state AS status FROM payments',
  );
  const toEntry = ({ appointmentId, payerId, amountCents, status }) => ({
    id: appointmentId,
    payerId,
    cents: amountCents,
    fate: fateAt(status),
  });
  return {
    expected: model.entries(),
    ours: ledger.map(toEntry),
    theirs: [...payments.books.values()].map(toEntry),
    calls: payments.calls,
    payouts: await readPayouts(world),
  };
}

function assertOneKeyEach(calls) {
  const firsts = new Map();
  for (const call of calls) {
    const name = `${call.kind} of ${call.request.appointmentId ?? call.request.paymentId}`;
    if (!firsts.has(name)) firsts.set(name, call);
    assert.deepEqual(call, firsts.get(name), `A double ${name}: its tries differ`);
  }
}

const asLine = ({ id, payerId, cents, fate }) => `${id}: ${cents} ${fate}, from ${payerId}`;

function assertSame(name, first, second) {
  const lacking = (some, others) => {
    const known = new Set(others.map(asLine));
    return some.map(asLine).filter((line) => !known.delete(line));
  };
  const lines = [...lacking(first, second), ...lacking(second, first)].sort();
  assert.ok(lines.length === 0, `${name} differ:\n${lines.slice(0, 20).join('\n')}`);
}

export function reconcile({ expected, ours, theirs, calls, payouts }) {
  assertOneKeyEach(calls);
  for (const { id, fate } of theirs)
    assert.ok(fate !== 'held' && fate !== 'pending', `An orphaned hold for ${id}`);
  const priced = ours.filter(({ cents }) => cents > 0);
  assertSame("Our books and the service's", priced, theirs);

  // A booking that was refused, or whose reply never came, must have cost nothing.
  const told = new Set(expected.map(({ id }) => id));
  const untold = ours.filter(({ id }) => !told.has(id));
  assertSame("Our books and the model's", ours, [
    ...expected,
    ...untold.map((entry) => ({ ...entry, fate: 'uncharged' })),
  ]);
  assert.deepEqual(byLawyer(payouts), earnings(expected), 'Payouts and earnings differ');
}
