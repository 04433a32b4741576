import * as feeds from '../services/calendars/feedService.js';

export async function showFeed({ context, user }, res) {
  res.json(await feeds.getFeed(context, user));
}

export async function renewFeed({ context, user }, res) {
  res.status(201).json(await feeds.renewFeed(context, user));
}

export async function revokeFeed({ context, user }, res) {
  res.json(await feeds.revokeFeed(context, user));
}

/** A calendar program cannot sign in, so the token in the address stands for its owner. */
export async function admitByToken(req, res, next) {
  req.user = await feeds.getFeedOwner(req.context, req.params.token);
  next();
}

export async function sendFeed({ context, user }, res) {
  res.type('ics').send(await feeds.writeFeed(context, user));
}
