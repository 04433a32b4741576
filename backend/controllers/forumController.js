import * as schemas from '../../common/schemas/community.js';
import { pageSchema } from '../../common/schemas/fields.js';
import * as answers from '../services/community/answerService.js';
import * as search from '../services/community/postSearchService.js';
import * as posts from '../services/community/postService.js';
import { castVote } from '../services/community/voteService.js';
import { requireListedLawyer } from '../services/lawyers/profileService.js';
import { parse, parseRepeatable, parseSearch } from '../utils/input.js';

export async function list(req, res) {
  const filters = parseSearch(schemas.postSearchSchema, req);
  res.json(await search.searchPosts(req.context, req.user, filters));
}

export async function similar(req, res) {
  const typed = parseSearch(schemas.similarQuestionsSchema, req);
  res.json(await search.findSimilarQuestions(req.context, typed));
}

export async function trends({ context }, res) {
  res.json(await search.getTrends(context));
}

export async function create({ context, user, body, headers }, res) {
  const kind = parse(schemas.postKindSchema, body);
  const post = { ...kind, ...parseRepeatable(schemas.POST_SCHEMAS[kind.type], body, headers) };
  res.status(201).json(await posts.createPost(context, user, post));
}

export async function show({ context, user, params }, res) {
  res.json(await posts.getPost(context, user, params.id));
}

export async function edit({ context, user, params, body }, res) {
  const { type } = await posts.readPost(context, user, params.id);
  res.json(await posts.editPost(context, user, params.id, parse(schemas.POST_SCHEMAS[type], body)));
}

export async function withdraw({ context, user, params }, res) {
  await posts.withdrawPost(context, user, params.id);
  res.json({});
}

export async function listAnswers({ context, user, params, query }, res) {
  res.json(await answers.listAnswers(context, user, params.id, parse(pageSchema, query)));
}

export async function lawyerAnswers({ context, params, query }, res) {
  await requireListedLawyer(context, params.id);
  res.json(await answers.listLawyerAnswers(context, params.id, parse(pageSchema, query)));
}

export async function answer({ context, user, params, body, headers }, res) {
  const input = parseRepeatable(schemas.answerSchema, body, headers);
  res.status(201).json(await answers.addAnswer(context, user, params.id, input));
}

export async function editAnswer({ context, user, params, body }, res) {
  res.json(await answers.editAnswer(context, user, params.id, parse(schemas.answerSchema, body)));
}

export async function withdrawAnswer({ context, user, params }, res) {
  await answers.withdrawAnswer(context, user, params.id);
  res.json({});
}

export async function accept({ context, user, params, body }, res) {
  const choice = parse(schemas.acceptanceSchema, body);
  res.json(await answers.acceptAnswer(context, user, params.id, choice));
}

export async function vote({ context, user, params, body }, res) {
  res.json(await castVote(context, user, params.id, parse(schemas.voteSchema, body).value));
}

export async function undoVote({ context, user, params }, res) {
  res.json(await castVote(context, user, params.id, 0));
}
