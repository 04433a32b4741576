import { DAY, HOUR } from '../../common/time.js';
import { acceptAnswer, addAnswer } from '../../backend/services/community/answerService.js';
import { draftArticle, publishArticle } from '../../backend/services/community/articleService.js';
import { createPost } from '../../backend/services/community/postService.js';
import { reportItem } from '../../backend/services/community/reportService.js';
import { castVote } from '../../backend/services/community/voteService.js';
import { DEMO_ARTICLES, DEMO_POSTS } from './communityContent.js';
import { DEMO_LAWYERS } from './people.js';

async function addThread(
  context,
  lawyers,
  [author, ...readers],
  { answer, reply, report, ...post },
) {
  const { id } = await createPost(context, author, { type: 'question', ...post });
  context.clock.advance(3 * HOUR);
  if (reply) await addAnswer(context, readers[0], id, { body: reply });
  if (report) await reportItem(context, readers[0], { targetId: id, reason: report });
  if (!answer) return;
  const lawyer =
    lawyers[
      DEMO_LAWYERS.findIndex(({ practiceAreas }) => practiceAreas.includes(post.practiceArea))
    ];
  const { id: answerId } = await addAnswer(context, lawyer, id, { body: answer });
  await acceptAnswer(context, author, id, { answerId });
  for (const reader of readers) {
    await castVote(context, reader, id, 1);
    await castVote(context, reader, answerId, 1);
  }
}

export async function seedCommunity(context, { moderator, lawyers, clients }) {
  for (const [index, { daysAgo, ...post }] of DEMO_POSTS.entries()) {
    context.clock.advance(-daysAgo * DAY);
    const author = clients[index % clients.length];
    await addThread(context, lawyers, [...new Set([author, ...clients])], post);
    context.clock.reset();
  }
  for (const { daysAgo, ...article } of DEMO_ARTICLES) {
    context.clock.advance(-daysAgo * DAY);
    const { id } = await draftArticle(context, moderator, { tags: [], ...article });
    await publishArticle(context, moderator, id);
    context.clock.reset();
  }
}
