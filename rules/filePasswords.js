import { z } from 'zod';
import { text } from './fields.js';
import { limits, MINUTE } from './limits.js';

export const passwordTries = { count: 3, coolDownMs: 15 * MINUTE };

export const filePasswordSchema = z.object({
  password: text(limits.passwordMaxCharacters)
    .min(1)
    .regex(/^[^\r\n]*$/, 'Must be one line'),
});
