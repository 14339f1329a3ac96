import { MESSAGE_KINDS, REACTIONS } from '@inro/rules/chat.js';
import { id, text } from '@inro/rules/fields.js';
import { limits } from '@inro/rules/limits.js';
import { z } from 'zod';
import { Problem } from '../platform/problem.js';

const roomId = id;
export const clientIdSchema = text(200).min(1);

const event = (type, fields) => z.object({ type: z.literal(type), clientId: clientIdSchema.nullish(), ...fields });

// A body is judged by the chat rules, which have an error code of their own.
const body = z.unknown().optional();

export const clientEventSchema = z.discriminatedUnion('type', [
  event('send', { roomId, body, kind: z.enum(MESSAGE_KINDS).nullish(), fileRef: id.nullish(), replyTo: id.nullish() }),
  event('edit', { messageId: id, body }),
  event('delete', { messageId: id }),
  event('react', { messageId: id, reaction: z.enum(REACTIONS), on: z.boolean().default(true) }),
  event('read', { roomId, position: z.int().min(0).nullish() }),
  event('typing', { roomId }),
  event('ping'),
]);

export function parseFrame(data) {
  if (data.length > limits.socketFrameBytes) {
    throw new Problem('invalid_request', { message: `A frame holds at most ${limits.socketFrameBytes} bytes.` });
  }
  try {
    return JSON.parse(data);
  } catch {
    throw new Problem('invalid_request', { message: 'The frame is not JSON.' });
  }
}
