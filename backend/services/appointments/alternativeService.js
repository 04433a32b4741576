import { needsAnotherLawyer } from '../../../common/appointments.js';
import { BOOKING_HORIZON } from '../../../common/slots.js';
import { after, DAY } from '../../../common/time.js';
import { findUser } from '../../queries/accounts/users.js';
import { findLawyersClosedTo } from '../../queries/appointments/conflicts.js';
import { findLawyer } from '../../queries/lawyers/lawyers.js';
import { wholeList } from '../../utils/paging.js';
import { searchLawyers } from '../directory/searchService.js';
import { suggestAreas } from '../practiceAreas/suggestionService.js';
import { readAppointment } from './appointmentService.js';

const OFFERED = 3;
const MAX_AREAS = 3;
const MAX_LICENCES = 3;
const SOON = 3 * DAY;
const SIMILAR_FEE = 1.5;

const soonestFirst = (a, b) => a.nextOpenAt - b.nextOpenAt;

/** The area that the lawyer was wanted for, if the summary tells. A deleted lawyer has none. */
function areasOfMatter({ summary }, lawyer) {
  const suggested = suggestAreas(summary);
  const practised = lawyer?.practiceAreas ?? suggested;
  const wanted = suggested.find((area) => practised.includes(area));
  return wanted ? [wanted] : practised.slice(0, MAX_AREAS);
}

function placesOfMatter({ mode }, lawyer, client) {
  const licences = lawyer ? [lawyer, ...lawyer.otherLicences].slice(0, MAX_LICENCES) : [];
  return [
    mode === 'in_person' &&
      lawyer?.city && { city: lawyer.city, jurisdiction: lawyer.jurisdiction },
    ...licences.map(({ jurisdiction }) => ({ jurisdiction })),
    !lawyer && client.city && { city: client.city },
  ].filter(Boolean);
}

/** Searches of the directory, from the closest likeness to the loosest. */
function searchesFor(appointment, lawyer, client, now) {
  const soon = { availableBefore: after(now, SOON) };
  const terms = [
    lawyer && { ...soon, maxFeeCents: Math.round(lawyer.feeCents * SIMILAR_FEE) },
    soon,
    { availableBefore: after(now, BOOKING_HORIZON) },
  ].filter(Boolean);
  const areas = areasOfMatter(appointment, lawyer);
  return placesOfMatter(appointment, lawyer, client).flatMap((place) =>
    terms.flatMap((term) => areas.map((area) => ({ ...place, ...term, area }))),
  );
}

/** Similar lawyers with early slots, for a client whose lawyer declined or cancelled. */
export async function listAlternatives(context, user, id) {
  const { db, clock } = context;
  const appointment = await readAppointment(context, user, id);
  if (!needsAnotherLawyer(appointment)) return wholeList([]);

  const [lawyer, client, closed] = await Promise.all([
    findLawyer(db, appointment.lawyerId),
    findUser(db, user.id),
    findLawyersClosedTo(db, user.id),
  ]);
  const passedOver = new Set([appointment, ...closed].map(({ lawyerId }) => lawyerId));
  const offered = [];
  for (const search of searchesFor(appointment, lawyer, client, clock.now())) {
    const { items } = await searchLawyers(context, user, search);
    offered.push(...items.filter((card) => !passedOver.has(card.id)).sort(soonestFirst));
    if (offered.length >= OFFERED) break;
    items.forEach((card) => passedOver.add(card.id));
  }
  return wholeList(offered.slice(0, OFFERED).sort(soonestFirst));
}
