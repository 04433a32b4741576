import { readdirSync, readFileSync } from 'node:fs';
import { DRAFT_TYPES } from '../../common/draftTypes.js';

// The sections import React Native, so they are read as text.
const SECTIONS = new URL('../../src/navigation/sections/', import.meta.url);
const read = (file) => readFileSync(new URL(file, SECTIONS), 'utf8');
const words = (text) => text.match(/\w+/g) ?? [];

const LAYOUTS = [...read('index.js').matchAll(/(\w+): {\s*tabs: \[(.*?)\],\s*linked: \[(.*?)\]/gs)];

function rolesReaching(section, isList) {
  const reaches = ([, , tabs, linked]) =>
    words(isList ? tabs : `${tabs} ${linked} notices`).includes(section);
  return LAYOUTS.filter(reaches).map(([, role]) => role);
}

function screensIn(source) {
  const [section] = words(source);
  const [opening, ...entries] = source.split(/\bpath: /);
  return entries.map((entry, index) => {
    const [, path, title] = /^'(.+?)',\s*title: '(.+?)'/.exec(entry);
    const only = /roles: \[(.*?)\]/s.exec(entry)?.[1];
    const roles = rolesReaching(section, index === 0 && opening.includes('list:'));
    return { path, title, roles: roles.filter((role) => only?.includes(role) ?? true) };
  });
}

/** Every screen behind sign-in, as `{path, title, roles}`. */
export const SCREENS = readdirSync(SECTIONS)
  .flatMap((file) => read(file).split('export const '))
  .flatMap(screensIn);

/** The address of a screen, or null if nothing in `ids` is known to fill its parameter. */
export function addressOf(path, ids) {
  const [start, end] = path.split(/\/:\w+/);
  if (path === 'compare') return `/compare?ids=${ids.lawyer}.${ids.otherLawyer}`;
  if (end === undefined) return `/${path}`;
  const parameter = {
    appointments: ids.appointment,
    articles: ids.article,
    'assistant/draft': Object.keys(DRAFT_TYPES)[0],
    'assistant/sessions': ids.session,
    'community/yours': ids.post,
    documents: ids.document,
    lawyers: ids.lawyer,
    library: ids.authority,
    messages: ids.conversation,
    'messages/with': ids.otherLawyer,
    payments: ids.dispute,
    payouts: ids.lawyer,
    posts: ids.post,
    reports: ids.post,
    verification: ids.applicant,
  }[start];
  return parameter ? `/${start}/${parameter}${end}` : null;
}
