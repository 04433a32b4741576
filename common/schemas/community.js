import { z } from 'zod';
import { ARTICLE_KINDS, CASE_OUTCOMES } from '../community.js';
import { TEXT_LIMITS } from '../limits.js';
import {
  clearable,
  filter,
  id,
  line,
  list,
  pageSchema,
  paragraphs,
  practiceArea,
  practiceAreas,
  reasonSchema,
  revision,
  trueOrFalse,
  typedWords,
} from './fields.js';

const postType = z.enum(['question', 'discussion'], 'Choose question or discussion.');
const title = line(TEXT_LIMITS.postTitle, 'Give it a title.');

const post = z.object({ title, body: paragraphs(TEXT_LIMITS.postBody, 'Add some details.') });

/** What an author writes and may later edit, by the type of post. */
export const POST_SCHEMAS = {
  question: post.extend({
    practiceArea,
    jurisdiction: line(TEXT_LIMITS.jurisdiction, 'Say where this is happening.'),
  }),
  discussion: post.extend({
    practiceArea: filter(practiceArea),
    jurisdiction: filter(line(TEXT_LIMITS.jurisdiction)),
  }),
};

/** What is fixed once a post is made. */
export const postKindSchema = z.object({
  type: postType,
  isAnonymous: trueOrFalse.optional(),
});

export const postSearchSchema = pageSchema.extend({
  type: filter(postType),
  q: typedWords,
  // One filter, under its name in every other search and under the name of the post's field.
  area: filter(practiceArea),
  practiceArea: filter(practiceArea),
  jurisdiction: filter(line(TEXT_LIMITS.jurisdiction)),
  sort: filter(z.enum(['newest', 'top', 'unanswered'], 'Sort by newest, top or unanswered.')),
  only: filter(z.enum(['mine', 'for_you'], 'Choose mine or for_you.')),
});

export const similarQuestionsSchema = z.object({ q: typedWords });

export const answerSchema = z.object({
  body: paragraphs(TEXT_LIMITS.postBody, 'Write something first.'),
});

export const acceptanceSchema = z.object({ answerId: id('Choose an answer.').nullable() });

export const voteSchema = z.object({ value: z.literal([1, -1], 'A vote is 1 or -1.') });

export const reportSchema = reasonSchema.extend({ targetId: id('Choose what to report.') });

export const reportQueueSchema = pageSchema.extend({
  state: filter(z.enum(['open', 'hidden'], 'Choose open or hidden.')),
});

const articleTag = z.literal(CASE_OUTCOMES, `The only tag is "${CASE_OUTCOMES}".`);

export const articleSchema = z.object({
  kind: z.enum(Object.keys(ARTICLE_KINDS), 'Choose news, guide or FAQ.'),
  title,
  summary: clearable(line(TEXT_LIMITS.articleSummary)),
  bodyMarkdown: paragraphs(TEXT_LIMITS.articleBody, 'Write the article.'),
  practiceAreas: practiceAreas().default([]),
  tags: list(articleTag, 1).default([]),
  revision,
});

export const articleSearchSchema = pageSchema.extend({
  section: filter(z.enum(['news', 'guides'], 'Choose news or guides.')),
  q: typedWords,
  area: filter(practiceArea),
  tag: filter(articleTag),
  only: filter(z.enum(['following', 'drafts'], 'Choose following or drafts.')),
});

export const followedAreasSchema = z.object({ practiceAreas: practiceAreas() });
