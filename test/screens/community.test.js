import { onePage } from './support/apiStandIn';
import { CLIENT, createMarketplace } from './support/marketplace';
import { fill, renderApp, sees, tap } from './support/renderApp';

const NOW = new Date().toISOString();

const GUIDE = {
  id: 'guide',
  kind: 'guide',
  title: 'Deposits',
  bodyMarkdown: '## First steps\n\n- Ask **in writing**',
  practiceAreas: ['Family'],
  tags: [],
  isPublished: true,
  publishedAt: NOW,
};

test("a client asks a question, sees a lawyer's answer and reads a guide", async () => {
  const { user, routes } = createMarketplace(CLIENT);
  const shown = { status: 'visible', votes: 0, createdAt: NOW };
  const reply = {
    ...shown,
    id: 'answer',
    body: 'Yes.',
    isLawyer: true,
    lawyerJurisdiction: 'Ohio',
  };
  let post;
  await renderApp({
    user,
    routes: {
      ...routes,
      'POST /posts/query': () => onePage([]),
      'POST /posts': ({ body }) => (post = { ...shown, ...body, id: 'post', answerCount: 1 }),
      'GET /posts/:id': () => post,
      'GET /posts/:id/answers': () => onePage([reply]),
      'POST /articles/query': () => onePage([GUIDE]),
      'GET /articles/:id': () => GUIDE,
    },
  });
  await tap(/Community/, 'tab');
  await tap('Ask a question', 'link');
  await fill({ Title: 'May I move?', Details: 'We share custody.', Jurisdiction: 'Ohio' });
  await tap('Practice area: Choose');
  await tap('Family', 'radio');
  await tap('Post question');
  await sees('Lawyer · Ohio');
  await sees('General information, not legal advice.');

  await tap('Back');
  await tap('Guides & FAQs', 'tab');
  await tap(/Deposits/, 'link');
  await sees('in writing');
});
