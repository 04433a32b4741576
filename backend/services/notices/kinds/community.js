import { MINUTE } from '../../../../common/time.js';

// A post's title can tell what its author is going through, so no notice quotes one.
const thread = {
  topic: 'community',
  tab: '/community',
  path: ({ subjectId }) => `/posts/${subjectId}`,
  action: 'Read it',
  collapses: true,
  mailAfter: 15 * MINUTE,
};

const ownContent = {
  topic: 'account',
  path: ({ subjectId }) => `/community/yours/${subjectId}`,
  action: 'See the details',
  mailAfter: 0,
};

const ARTICLE_NAMES = { news: 'news', guide: 'a new guide', faq: 'a new FAQ' };

export default {
  'question.answered': {
    ...thread,
    title: 'Your question has a new answer',
    text: () => 'If it helps, you can accept it.',
  },
  'discussion.answered': {
    ...thread,
    title: 'Your discussion has a new reply',
    text: () => 'Someone has replied to a discussion that you started.',
  },
  'answer.accepted': {
    ...thread,
    title: 'Your answer was accepted',
    text: () => 'The person who asked chose your answer.',
  },
  'content.reported': {
    ...ownContent,
    title: 'Something you wrote is hidden for now',
    text: ({ details }) =>
      `Several members reported your ${details.what}, so it is hidden until a moderator reviews it.`,
  },
  'content.hidden': {
    ...ownContent,
    title: 'Something you wrote was hidden',
    text: ({ details }) => `A moderator hid your ${details.what}. Open it to read why.`,
  },
  'content.restored': {
    ...ownContent,
    title: 'Something you wrote is visible again',
    text: ({ details }) => `A moderator reviewed your ${details.what} and restored it.`,
  },
  'article.published': {
    topic: 'community',
    path: ({ subjectId }) => `/articles/${subjectId}`,
    title: 'New in an area that you follow',
    text: ({ details }) => `There is ${ARTICLE_NAMES[details.kind]} to read.`,
  },
};
