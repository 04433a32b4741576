import { joinSchema, roomSchema, signalSchema } from '../../common/schemas/calls.js';
import { clientsAndLawyers } from '../middleware/access.js';
import { describeRoom, joinRoom, passSignal } from '../services/calls/roomService.js';
import { handle } from './handle.js';

export default {
  'call:room': handle(clientsAndLawyers, roomSchema, describeRoom),
  'call:join': handle(clientsAndLawyers, joinSchema, joinRoom),
  'call:signal': handle(clientsAndLawyers, signalSchema, passSignal),
};
