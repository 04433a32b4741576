import { DateTime } from 'luxon';
import {
  findPosts,
  findQuestionsWithStems,
  findStems,
} from '../../queries/community/postSearch.js';
import { findQuestionCounts } from '../../queries/community/posts.js';
import { findLawyer } from '../../queries/lawyers/lawyers.js';
import { forbidden } from '../../utils/errors.js';
import { wholeList } from '../../utils/paging.js';
import { jurisdictionKey } from '../../utils/searchWords.js';
import { postView } from './forumViews.js';
import { IN_SEQUENCE, MOST_VOTES } from './orders.js';

const SIMILAR_SHOWN = 4;
const STEMS_COMPARED = 7;
const TREND_WEEKS = 12;

/** A lawyer's areas wherever they are licensed, narrowed by whatever filters are set. */
async function lanesOfPractice({ db }, viewer, filters) {
  const lawyer = await findLawyer(db, viewer.id);
  if (!lawyer) throw forbidden('Only lawyers have a "For you" list.');
  const licences = [lawyer, ...lawyer.otherLicences];
  const keys = [...new Set(licences.map(({ jurisdiction }) => jurisdictionKey(jurisdiction)))];
  return lawyer.practiceAreas
    .flatMap((area) => keys.map((key) => ({ type: 'question', area, jurisdictionKey: key })))
    .filter((lane) =>
      Object.keys(lane).every((name) => (filters[name] ?? lane[name]) === lane[name]),
    );
}

export async function searchPosts(context, viewer, search) {
  const { type, q, area = search.practiceArea, jurisdiction, sort, only, page } = search;
  const filters = { type, area, jurisdictionKey: jurisdiction && jurisdictionKey(jurisdiction) };
  const lanes =
    only === 'for_you'
      ? await lanesOfPractice(context, viewer, filters)
      : (type ? [type] : ['question', 'discussion']).map((each) => ({ ...filters, type: each }));
  if (lanes.length === 0) return wholeList([]);

  const order = sort === 'top' ? MOST_VOTES : IN_SEQUENCE;
  const rows = await findPosts(context.db, viewer, {
    lanes,
    q,
    only,
    isUnanswered: sort === 'unanswered' || only === 'for_you',
    order: order.columns,
    cursor: order.cursor(page),
  });
  return order.page(rows, (post) => postView(viewer, post));
}

const subsets = (values, size) =>
  size === 0
    ? [[]]
    : values.flatMap((first, index) =>
        subsets(values.slice(index + 1), size - 1).map((rest) => [first, ...rest]),
      );

/**
 * Asks for titles that share many words first, and for fewer only when those run out, so that no
 * step has to rank every title with one common word. Longer words stand in for rarer ones.
 */
export async function findSimilarQuestions({ db }, { q = '' }) {
  const stems = (await findStems(db, q))
    .sort((a, b) => b.length - a.length)
    .slice(0, STEMS_COMPARED);
  const fewestShared = stems.length === 1 ? 1 : 2;
  let found = [];
  for (let size = stems.length; size >= fewestShared && found.length < SIMILAR_SHOWN; size -= 1) {
    found = await findQuestionsWithStems(db, subsets(stems, size), stems, SIMILAR_SHOWN);
  }
  return wholeList(found);
}

export async function getTrends({ db, clock }) {
  const thisWeek = DateTime.fromJSDate(clock.now(), { zone: 'utc' }).startOf('week');
  const weeks = Array.from({ length: TREND_WEEKS }, (_, index) =>
    thisWeek.minus({ weeks: TREND_WEEKS - 1 - index }).toISODate(),
  );
  const areas = (await findQuestionCounts(db, weeks)).map(({ byWeek, ...area }) => ({
    ...area,
    counts: weeks.map((week) => byWeek[week] ?? 0),
  }));
  return { weeks, areas };
}
