export const POST_TYPES = {
  question: {
    start: { label: 'Ask a question', to: '/community/ask' },
    answer: 'answer',
    answers: 'answers',
    write: 'Write an answer',
    poster: 'Asker',
    titleHint: 'Your question in one sentence.',
  },
  discussion: {
    start: { label: 'Start a discussion', to: '/community/discuss' },
    answer: 'reply',
    answers: 'replies',
    write: 'Write a reply',
    poster: 'Author',
    titleHint: 'What would you like to talk about?',
  },
};

export const ITEM_NAMES = {
  question: 'Question',
  discussion: 'Discussion',
  answer: 'Answer',
  review: 'Review',
};
