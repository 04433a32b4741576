import { createHash } from 'node:crypto';
import { sumOf } from '../../utils/sums.js';
import { chooseParts, excerptsOf } from './documentParts.js';
import { topicOf } from './followUps.js';
import { EXCERPTS_NOTE, instructionsFor, SOURCE_NOTES } from './instructions.js';
import { clipToTokens, estimateTokens } from './tokens.js';

/** The share of the context that is planned for. The rest absorbs a low estimate. */
export const PLANNED_SHARE = 0.92;

const REPLY_SHARES = { research: 0.25, review: 0.25, draft: 0.36 };
const MAX_REPLY_TOKENS = 16_384;
const TOKENS_PER_MESSAGE = 8;
const FENCE_TOKENS = 60;
const SHORTEST_USEFUL_TOKENS = 60;
const LEAST_ROOM_FOR_MATERIAL = 400;

// A model server reads these as the end of one speaker's turn, even inside a message.
const CONTROL_TOKEN =
  /<(?=[|｜]|\/?(?:s|think)>|(?:start|end)_of_turn>)|\[(?=\/?(?:INST|SYSTEM_PROMPT)\])/g;

/** A text cannot hold its own hash, so it cannot close its fence. */
function fenced(label, text) {
  const code = createHash('sha256').update(text).digest('hex').slice(0, 16);
  return `BEGIN ${label} ${code}\n${text}\nEND ${label} ${code}`;
}

const message = (role, content) => ({ role, content: content.replace(CONTROL_TOKEN, '$& ') });

const sizeOf = (messages) =>
  sumOf(messages, ({ content }) => estimateTokens(content) + TOKENS_PER_MESSAGE);

const paragraphs = (...parts) => parts.filter(Boolean).join('\n\n');

const messagesFor = (request, history = [], material = []) => [
  message('system', instructionsFor(request)),
  ...history,
  message(
    'user',
    paragraphs(
      ...material,
      request.currentDraft && fenced('DRAFT', request.currentDraft),
      request.text,
    ),
  ),
];

/** The tokens left for history, sources and a document. */
function roomFor(request, contextTokens) {
  const planned = contextTokens * PLANNED_SHARE;
  const reply = Math.min(planned * REPLY_SHARES[request.mode], MAX_REPLY_TOKENS);
  return planned - reply - sizeOf(messagesFor(request));
}

export const fitsContext = (request, contextTokens) =>
  roomFor(request, contextTokens) >=
  (request.document || request.mode === 'research' ? LEAST_ROOM_FOR_MATERIAL : 0);

/** Footnote marks and an earlier answer's source numbers would pass for the new sources' numbers. */
const unnumbered = (text) => text.replace(/ ?\[\d{1,3}\]/g, '');

/** The newest exchanges that fit, oldest first. The last to go in may lose the end of its answer. */
function fitHistory(history, budget) {
  const messages = [];
  let left = budget;
  for (const { question, answer } of history) {
    const asked = message('user', question);
    const forAnswer = left - sizeOf([asked]) - TOKENS_PER_MESSAGE;
    if (forAnswer < SHORTEST_USEFUL_TOKENS) break;
    const exchange = [asked, message('assistant', clipToTokens(unnumbered(answer), forAnswer))];
    messages.unshift(...exchange);
    left -= sizeOf(exchange);
  }
  return messages;
}

const sourceEntry = ({ number, title, citation, date, passage }) =>
  `[${number}] ${title}, ${citation}${date ? ` (${date.slice(0, 4)})` : ''}\n${unnumbered(passage)}\n`;

function fitSources(found, budget) {
  const sources = [];
  let left = budget - FENCE_TOKENS - estimateTokens(SOURCE_NOTES.some);
  for (const source of found) {
    const numbered = { ...source, number: sources.length + 1 };
    const forPassage = left - estimateTokens(sourceEntry({ ...numbered, passage: '' }));
    if (forPassage < SHORTEST_USEFUL_TOKENS) break;
    const passage = clipToTokens(source.passage, forPassage);
    sources.push({ ...numbered, passage, end: source.start + passage.length });
    left = forPassage - estimateTokens(passage);
  }
  return sources;
}

const sourceMaterial = (sources) =>
  sources.length > 0
    ? paragraphs(SOURCE_NOTES.some, fenced('SOURCES', sources.map(sourceEntry).join('')))
    : SOURCE_NOTES.none;

function fitDocument(request, budget) {
  const { id, name, text, truncated, notices } = request.document;
  const forText = budget - FENCE_TOKENS - estimateTokens(EXCERPTS_NOTE);
  const parts = chooseParts(text, topicOf(request), forText);
  const isWhole = parts[0]?.start === 0 && parts[0].end === text.length;
  return {
    reading: { documentId: id, name, length: text.length, truncated, notices, isWhole, parts },
    material: paragraphs(!isWhole && EXCERPTS_NOTE, fenced('DOCUMENT', excerptsOf(text, parts))),
  };
}

/**
 * The prompt for a request, within `contextTokens`. `found` is null when the library was not
 * searched. `basis` records the sources and the parts of the document that the model is shown.
 */
export function buildPrompt(request, found, contextTokens) {
  if (!fitsContext(request, contextTokens)) throw new Error('The request outgrew the context');
  let room = roomFor(request, contextTokens);

  const hasMaterial = request.document || found?.length > 0;
  const history = fitHistory(request.history, room * (hasMaterial ? 0.3 : 0.8));
  room -= sizeOf(history);

  const sources = fitSources(found ?? [], request.document ? room * 0.4 : room);
  const fromLibrary = found ? sourceMaterial(sources) : '';
  room -= estimateTokens(fromLibrary);

  const { reading = null, material } = request.document ? fitDocument(request, room) : {};
  const messages = messagesFor(request, history, [fromLibrary, material]);
  const unused = Math.floor(contextTokens * PLANNED_SHARE) - sizeOf(messages);
  return {
    messages,
    maxTokens: Math.min(unused, MAX_REPLY_TOKENS),
    basis: { sources, hasNoSources: Boolean(found) && sources.length === 0, reading },
  };
}
