import { ticketSchema } from '../../common/schemas/calls.js';
import * as tickets from '../services/calls/ticketService.js';
import { parse } from '../utils/input.js';

export async function issueTicket({ context, user, params }, res) {
  res.status(201).json(await tickets.issueTicket(context, user, params.id));
}

export async function redeemTicket({ context, params, body }, res) {
  res.status(201).json(await tickets.redeemTicket(context, params.id, parse(ticketSchema, body)));
}
