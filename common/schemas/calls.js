import { z } from 'zod';
import { id, serialNumber } from './fields.js';

const MAX_DESCRIPTION = 100_000;
const MAX_CANDIDATE = 2000;

const text = (limit, message) => z.string(message).max(limit, message);

export const ticketSchema = z.object({ ticket: text(200, 'Give the ticket from the link.') });

export const roomSchema = z.object({ appointmentId: id('Choose an appointment.') });

export const joinSchema = roomSchema.extend({
  visitId: id('Give the id of the visit to resume.').optional(),
  isConnected: z.boolean('Say whether the call is still connected.').default(false),
});

const BAD_DESCRIPTION = 'Send a WebRTC offer or answer.';
const BAD_CANDIDATE = 'Send an ICE candidate.';

export const signalSchema = roomSchema
  .extend({
    round: serialNumber('Give the round that this signal belongs to.'),
    description: z
      .object(
        {
          type: z.enum(['offer', 'answer'], BAD_DESCRIPTION),
          sdp: text(MAX_DESCRIPTION, BAD_DESCRIPTION),
        },
        BAD_DESCRIPTION,
      )
      .optional(),
    candidate: z
      .object(
        { candidate: text(MAX_CANDIDATE, BAD_CANDIDATE), sdpMid: text(100, BAD_CANDIDATE) },
        BAD_CANDIDATE,
      )
      .optional(),
  })
  .refine(({ description, candidate }) => Boolean(description) !== Boolean(candidate), {
    path: ['description'],
    error: 'Send either a description or a candidate.',
  });
