import * as articles from '../controllers/articleController.js';
import * as forum from '../controllers/forumController.js';
import * as reports from '../controllers/reportController.js';
import { members, moderators } from '../middleware/access.js';
import { limit } from '../middleware/rateLimit.js';
import { createRouter } from './createRouter.js';

const router = createRouter();

router.addSearch('/posts', members, forum.list);
router.addSearch('/similar-questions', members, forum.similar);
router.get('/trends', members, forum.trends);
router.post('/posts', members, limit('posts'), forum.create);
router.get('/posts/:id', members, forum.show);
router.put('/posts/:id', members, limit('posts'), forum.edit);
router.delete('/posts/:id', members, forum.withdraw);
router.get('/posts/:id/answers', members, forum.listAnswers);
router.post('/posts/:id/answers', members, limit('posts'), forum.answer);
router.put('/posts/:id/accepted-answer', members, limit('votes'), forum.accept);
router.put('/answers/:id', members, limit('posts'), forum.editAnswer);
router.delete('/answers/:id', members, forum.withdrawAnswer);
router.get('/lawyers/:id/answers', members, forum.lawyerAnswers);
router.put('/votes/:id', members, limit('votes'), forum.vote);
router.delete('/votes/:id', members, limit('votes'), forum.undoVote);

router.post('/reports', members, limit('reports'), reports.report);
router.get('/me/items/:id', members, reports.showOwn);
router.get('/moderation/items', moderators, reports.queue);
router.get('/moderation/items/:id', moderators, reports.show);
router.get('/moderation/items/:id/reports', moderators, reports.listReports);
router.post('/moderation/items/:id/hide', moderators, reports.hide);
router.post('/moderation/items/:id/restore', moderators, reports.restore);
router.post('/moderation/items/:id/dismiss', moderators, reports.dismiss);

router.addSearch('/articles', members, articles.list);
router.get('/articles/:id', members, articles.show);
router.post('/articles', moderators, articles.draft);
router.put('/articles/:id', moderators, articles.edit);
router.delete('/articles/:id', moderators, articles.deleteDraft);
router.post('/articles/:id/publish', moderators, articles.publish);
router.post('/articles/:id/unpublish', moderators, articles.unpublish);
router.get('/me/followed-areas', members, articles.followedAreas);
router.put('/me/followed-areas', members, articles.follow);

export default router;
