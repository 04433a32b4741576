import {
  conversationSchema,
  messageRequestSchema,
  messageSchema,
  readMarkSchema,
} from '../../common/schemas/messages.js';
import { clients, clientsAndLawyers, verifiedLawyers } from '../middleware/access.js';
import { answerRequest } from '../services/messages/conversationService.js';
import { markRead, sendMessage } from '../services/messages/messageService.js';
import { requestConversation } from '../services/messages/requestService.js';
import { handle } from './handle.js';

const answerWith = (answer) =>
  handle(verifiedLawyers, conversationSchema, (context, user, { conversationId }) =>
    answerRequest(context, user, conversationId, answer),
  );

export default {
  'conversation:request': handle(clients, messageRequestSchema, requestConversation),
  'conversation:accept': answerWith('accept'),
  'conversation:decline': answerWith('decline'),
  'message:send': handle(clientsAndLawyers, messageSchema, sendMessage),
  'message:read': handle(clientsAndLawyers, readMarkSchema, markRead),
};
