import { joinSchema, roomSchema, signalSchema } from '../../common/schemas/calls.js';
import { describeRoom, joinRoom, passSignal } from '../services/calls/roomService.js';
import { handle } from './handle.js';

export default {
  'call:room': handle(roomSchema, describeRoom),
  'call:join': handle(joinSchema, joinRoom),
  'call:signal': handle(signalSchema, passSignal),
};
