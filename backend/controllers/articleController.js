import {
  articleSchema,
  articleSearchSchema,
  followedAreasSchema,
} from '../../common/schemas/community.js';
import * as articles from '../services/community/articleService.js';
import { followAreas, getFollowedAreas } from '../services/community/followService.js';
import { parse, parseSearch } from '../utils/input.js';

export async function list(req, res) {
  const search = parseSearch(articleSearchSchema, req);
  res.json(await articles.listArticles(req.context, req.user, search));
}

export async function show({ context, user, params }, res) {
  res.json(await articles.getArticle(context, user, params.id));
}

export async function draft({ context, user, body }, res) {
  res.status(201).json(await articles.draftArticle(context, user, parse(articleSchema, body)));
}

export async function edit({ context, user, params, body }, res) {
  res.json(await articles.editArticle(context, user, params.id, parse(articleSchema, body)));
}

export async function publish({ context, user, params }, res) {
  res.json(await articles.publishArticle(context, user, params.id));
}

export async function unpublish({ context, user, params }, res) {
  res.json(await articles.unpublishArticle(context, user, params.id));
}

export async function deleteDraft({ context, user, params }, res) {
  await articles.deleteDraft(context, user, params.id);
  res.json({});
}

export async function followedAreas({ context, user }, res) {
  res.json(await getFollowedAreas(context, user));
}

export async function follow({ context, user, body }, res) {
  res.json(await followAreas(context, user, parse(followedAreasSchema, body)));
}
