import { appointments } from './appointments';
import { assistant } from './assistant';
import { community, reports } from './community';
import { find } from './find';
import { me } from './me';
import { messages } from './messages';
import { notices } from './notices';
import { payments } from './payments';
import { verification } from './verification';

/**
 * A section is `{label, icon, list, screens, whenNothingIsOpen}`, with an optional `useCount` hook
 * for its tab's badge. A screen marked `isNested` is opened from another and always offers Back.
 * A role reaches the screens of a `linked` section by address only: it has no tab and no list.
 */
const LAYOUTS = {
  client: { tabs: [find, appointments, messages, community, me], linked: [] },
  lawyer: { tabs: [assistant, appointments, messages, community, me], linked: [find] },
  moderator: { tabs: [verification, reports, payments, community, me], linked: [find] },
};

/** A screen with `roles` exists only for those roles. */
export function sectionsFor(role) {
  const { tabs, linked } = LAYOUTS[role];
  return [...tabs, ...[...linked, notices].map((section) => ({ ...section, list: null }))].map(
    (section) => ({
      ...section,
      screens: section.screens.filter(({ roles }) => !roles || roles.includes(role)),
    }),
  );
}
