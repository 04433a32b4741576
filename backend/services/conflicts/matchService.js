import { findDealings } from '../../queries/appointments/conflicts.js';
import { notFound } from '../../utils/errors.js';
import { wholeList } from '../../utils/paging.js';
import { mapInTurns } from '../../utils/turns.js';
import { readAppointment } from '../appointments/appointmentService.js';
import { likeness } from './likeness.js';
import { readName } from './partyNames.js';

// Named parties are sealed, and an index that forgave slips would give their spelling away. So
// each check opens the lawyer's own records and compares them in memory.

const MAX_LISTED = 100;

/** Everyone in a matter, by `side`: its client, and the other parties whom that client named. */
const peopleIn = (clientName, otherParties) =>
  [
    { side: 'client', name: clientName },
    ...(otherParties ?? []).map((name) => ({ side: 'other_party', name })),
  ]
    .filter(({ name }) => name)
    .map(({ side, name }) => ({ side, name, reading: readName(name) }));

function matchesIn({ cipher }, dealing, sought) {
  const { clientId, clientName, appointmentId, status, at } = dealing;
  const known = peopleIn(!dealing.isDeleted && clientName, cipher.openJson(dealing.otherParties));
  const matches = [];
  for (const { name, side, reading } of sought) {
    for (const person of known) {
      // Two clients who share a name are not opposed.
      if (side === 'client' && person.side === 'client') continue;
      const found = likeness(reading, person.reading);
      if (!found) continue;
      matches.push({
        name,
        side,
        knownName: person.name,
        knownSide: person.side,
        likeness: found,
        clientId,
        clientName,
        appointmentId,
        status,
        at,
        wasWithheld: dealing.conflictCheck === 'pending',
      });
    }
  }
  return matches;
}

const hasChangedSides = ({ side, knownSide }) => side !== knownSide;

const GRAVEST_FIRST = [
  hasChangedSides,
  (match) => match.likeness === 'same',
  ({ wasWithheld }) => !wasWithheld,
  ({ status }) => status === 'completed' || status === 'confirmed',
];

const byGravity = (a, b) => GRAVEST_FIRST.reduce((order, holds) => order || holds(b) - holds(a), 0);

/** Where a request's people appear in its lawyer's own records. `total` counts the unlisted too. */
export async function listMatches(context, lawyer, id) {
  const request = await readAppointment(context, lawyer, id);
  if (!request.conflictCheck) throw notFound('This appointment has no conflict check.');

  const sought = peopleIn(request.clientName, request.otherParties);
  const dealings = await findDealings(context.db, lawyer.id, request.clientId);
  const found = await mapInTurns(dealings, (dealing) => matchesIn(context, dealing, sought));

  // A client who came ten times is one match, shown by the gravest and then the latest time.
  const matches = new Map();
  for (const match of found.flat().sort(byGravity)) {
    const key = [match.name, match.side, match.knownName, match.knownSide, match.clientId].join(
      '\n',
    );
    if (!matches.has(key)) matches.set(key, match);
  }
  return { ...wholeList([...matches.values()].slice(0, MAX_LISTED)), total: matches.size };
}
